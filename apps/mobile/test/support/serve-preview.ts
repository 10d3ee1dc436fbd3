import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the built preview on a free loopback port. Run it from the repository's root. */
export async function servePreview() {
  const site = sirv('dist/preview', { single: true, etag: true });
  const server = createServer(site).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}
