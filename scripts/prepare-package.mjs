import { realpathSync } from 'node:fs';

// npm also runs `prepare` after an install in a checkout, which should not wait for a build.
const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && realpathSync(startedIn).startsWith(realpathSync('.'));

if (!isOwnInstall) await import('./build-web.mjs');
