import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

/** Written by `npm run preview:export`. */
const BUNDLE_DIRECTORY = path.join(__dirname, '../apps/mobile/dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.json': 'application/json',
};

export interface BundleServer {
  url: string;
  stop(): void;
}

/** A path that is not a file is one of the app's routes. */
function findFile(pathname: string): string {
  const file = path.join(BUNDLE_DIRECTORY, path.normalize(decodeURI(pathname)));
  return path.extname(file) && existsSync(file) ? file : path.join(BUNDLE_DIRECTORY, 'index.html');
}

/** Serve the dev entry's web export on a free loopback port. */
export async function startBundleServer(): Promise<BundleServer> {
  const server = createServer((request, response) => {
    const file = findFile(request.url?.split('?')[0] ?? '/');
    const contentType = CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'max-age=3600' });
    createReadStream(file).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
