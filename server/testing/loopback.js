import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';

/**
 * A JSON service on a loopback port, closed when the file's tests end. `answer` gives a status, a
 * body and any headers. While `failWith` is a status, or 'hang up', every request fails that way.
 */
export async function startLoopback(answer) {
  const service = { failWith: null };
  const http = createServer(async (request, response) => {
    if (service.failWith === 'hang up') return void response.destroy();
    const { method, headers } = request;
    const url = new URL(request.url, service.url);
    const [status, body, extra] = service.failWith
      ? [service.failWith, { error: { code: service.failWith, message: 'Failing on purpose' } }]
      : await answer({ method, url, headers, body: await text(request) });
    response
      .writeHead(status, { 'content-type': 'application/json', ...extra })
      .end(JSON.stringify(body));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  after(() => http.close().closeAllConnections());
  service.url = `http://127.0.0.1:${http.address().port}`;
  return service;
}

/** Runs `work` while a service is failing. */
export async function whileFailing(service, failure, work) {
  service.failWith = failure;
  try {
    await work();
  } finally {
    service.failWith = null;
  }
}

/** Small pages, so that any history of a few items needs several. */
export function pageOf(items, token) {
  const start = Number(token ?? 0);
  const end = start + 2;
  return { page: items.slice(start, end), next: end < items.length ? String(end) : undefined };
}
