import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

/** Serves the built preview on a free loopback port. */
export async function servePreview() {
  const site = sirv(path.join(__dirname, '../../../../dist/preview'), { single: true, etag: true });
  const server = createServer(site).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}
