import http from 'node:http';
import sirv from 'sirv';

/** Serves the static build on a free loopback port. */
export async function serveWebBuild() {
  const server = http.createServer(sirv('dist/web', { etag: true }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
