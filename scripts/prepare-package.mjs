import { realpathSync } from 'node:fs';

// npm also runs `prepare` after an install in a checkout, which should not wait for a build.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const startedHere = realpathSync(process.env.INIT_CWD ?? '.').startsWith(realpathSync('.'));

if (isPacking || !startedHere) await import('./build-web.mjs');
