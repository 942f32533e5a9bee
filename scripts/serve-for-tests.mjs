import { serveFolder } from './web-server.mjs';

await serveFolder('dist', Number(process.argv[2]));
