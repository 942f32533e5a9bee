#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { addressOf, serveFolder } from './web-server.mjs';

const USUAL_PORT = 24817;

const port = Number(process.env.PORT || USUAL_PORT);
const storageNote = 'Projects belong to the address where they were made';

function stop(...lines) {
  console.error(lines.join('\n'));
  process.exit(1);
}

if (!Number.isInteger(port) || port < 1 || port > 65535) {
  stop(`PORT must be a whole number from 1 to 65535, not "${process.env.PORT}".`);
}

try {
  await serveFolder(fileURLToPath(new URL('../dist', import.meta.url)), port);
} catch (error) {
  if (error.code !== 'EADDRINUSE') stop(`Port ${port} cannot be used: ${error.message}`);
  stop(
    `Port ${port} is in use. If the app is running already, open ${addressOf(port)}`,
    'Otherwise stop the program that has the port, or set PORT to another.',
    `${storageNote}, so another port starts with none.`,
  );
}

console.log(`Property Defect Checklist is at ${addressOf(port)}`);
if (port !== USUAL_PORT) {
  console.log(`${storageNote}: those from the usual port, ${USUAL_PORT}, do not show here.`);
}
