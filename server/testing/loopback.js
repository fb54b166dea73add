import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';

/**
 * An outside service's stand-in, closed when the file's tests end. `answer` gets
 * `{method, path, headers, body}` and gives `{status, headers, json}`, all optional.
 */
export async function serveOnLoopback(answer) {
  const server = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    const reply = await answer({ method, path, headers, body: await text(request) });
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(JSON.stringify(reply.json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
