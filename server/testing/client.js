import assert from 'node:assert/strict';
import { once } from 'node:events';
import { io } from 'socket.io-client';

/** A member's, or a stranger's, view of a running server. Paths are under /api. */
export function createClient(baseUrl, accessToken) {
  const sockets = [];

  /** Answers `{status, body, headers}` and never throws for a refusal. */
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl}${path.startsWith('/demo/') ? '' : '/api'}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isZip = response.headers.get('content-type') === 'application/zip';
    const isText = !bytes.length || response.headers.get('content-type').startsWith('text/');
    const answer = isZip ? bytes : (isText ? String : JSON.parse)(bytes);
    return { status: response.status, body: answer, headers: response.headers };
  }

  const client = {
    accessToken,
    request,
    get: (path) => request('GET', path),
    post: (path, body, headers) => request('POST', path, body, headers),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    upload(path, contents, name = 'upload') {
      const form = new FormData();
      form.append('file', contents instanceof Blob ? contents : new Blob([contents]), name);
      return request('POST', path, form);
    },
    /** A connected socket. `next(name)` gives its events of that name in order, past ones too. */
    async connect() {
      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: { token: client.accessToken },
        reconnection: false,
        forceNew: true,
      });
      sockets.push(socket);
      socket.unheard = [];
      socket.onAny((name, payload) => socket.unheard.push({ name, payload }));
      socket.next = async (name) => {
        const find = () => socket.unheard.findIndex((event) => event.name === name);
        if (find() < 0) await once(socket, name, { signal: AbortSignal.timeout(30_000) });
        return socket.unheard.splice(find(), 1)[0].payload;
      };
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return socket;
    },
    disconnect: () => sockets.forEach((socket) => socket.close()),
  };
  return client;
}

/** The body of an answer that must be a success. */
export async function ok(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of an answer that must be this refusal. */
export async function refused(answer, status, code) {
  const { status: actual, body } = await answer;
  assert.deepEqual({ status: actual, code: body.code }, { status, code }, JSON.stringify(body));
  return body;
}
