import fs from 'node:fs';

const APP_FILES = new Set(
  ['', ...fs.readdirSync('dist/web', { recursive: true })].map(
    (file) => `/${file.replaceAll('\\', '/')}`,
  ),
);

// A query string could carry data out, so only the page's own address may have one.
function isAppFile(request, appUrl) {
  const { origin, pathname, search } = new URL(request.url());
  return (
    request.method() === 'GET' &&
    origin === appUrl &&
    APP_FILES.has(decodeURIComponent(pathname)) &&
    (search === '' || request.isNavigationRequest())
  );
}

/** Stops every request and socket but those for the app's own files. Gives the live list of them. */
export async function monitorNetwork(context, appUrl) {
  const attempts = [];
  await context.route('**', (route, request) => {
    if (isAppFile(request, appUrl)) return route.continue();
    attempts.push(`${request.method()} ${request.url()}`);
    return route.abort();
  });
  await context.routeWebSocket(/./, (socket) => attempts.push(`WebSocket ${socket.url()}`));

  // These two never pass through request routing.
  await context.exposeFunction('reportSocket', (kind) => attempts.push(kind));
  await context.addInitScript(() => {
    for (const kind of ['RTCPeerConnection', 'WebTransport']) {
      window[kind] = function () {
        window.reportSocket(kind);
      };
    }
  });
  return attempts;
}
