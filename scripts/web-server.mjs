import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const loopback = '127.0.0.1';

export function addressOf(port) {
  return `http://localhost:${port}/`;
}

/** Resolves with the listening server. Port 0 takes any free port. */
export async function serveFolder(folder, port) {
  // `dev` reads the folder on each request, so a rebuild is served without a restart.
  const sendFile = sirv(folder, { dev: true, etag: true });

  const server = createServer((request, response) => {
    // A browser keeps separate storage for each host name: a second name would show no projects.
    if (request.headers.host?.startsWith(`${loopback}:`)) {
      response.writeHead(307, {
        Location: addressOf(server.address().port) + request.url.slice(1),
      });
      response.end();
    } else {
      sendFile(request, response);
    }
  });

  await once(server.listen(port, loopback), 'listening');
  return server;
}
