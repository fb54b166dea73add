// The native half of React Native's networking, over Node's sockets. XMLHttpRequest, FormData and
// WebSocket above it are React Native's own, so axios and Socket.IO take the paths they do on a phone.
import { request as httpRequest } from 'node:http';
import { DeviceEventEmitter, Platform } from 'react-native';
import NodeWebSocket from 'ws';
import { storeBlob } from './blobs';
import { encodeBody } from './requestBody';
import { controls, emitterMethods } from './support';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const UPLOAD_CHUNK_BYTES = 64 * 1024;

const requests = new Map();
const sockets = new Map();
let lastRequestId = 0;

const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

const dropSockets = () => sockets.forEach((socket) => socket.terminate());

function dropConnections() {
  requests.forEach((request) => request.destroy(new Error('The network connection was lost.')));
  dropSockets();
}

function setOnline(online) {
  network.online = online;
  if (!online) dropConnections();
  emit('netInfo.networkStatusDidChange', connectivity());
}

const untouched = () => ({
  requests: [],
  faults: [],
  holds: [],
  edits: [],
  broken: [],
  allowsSockets: true,
});

export const network = controls(() => ({ online: true, ...untouched() }), {
  /** Airplane mode: NetInfo says so, open connections drop and new ones fail. */
  goOffline: () => setOnline(false),
  goOnline: () => setOnline(true),
  /** Cuts what is open while NetInfo notices nothing, as in a tunnel. */
  dropConnections,
  /** As a proxy that lets only plain requests through, until `allowsSockets` is set again. */
  stopSockets() {
    network.allowsSockets = false;
    dropSockets();
  },
  /** The next request whose "METHOD /path" matches never reaches the server. */
  failNext: (pattern) => void network.faults.push({ pattern, stage: 'request' }),
  /** The server handles the next matching request, but its reply is lost. */
  loseNextReply: (pattern) => void network.faults.push({ pattern, stage: 'reply' }),
  /** As `loseNextReply`, and the phone then stays offline, so it cannot ask what happened. */
  goOfflineAfter: (pattern) => void network.faults.push({ pattern, stage: 'network' }),
  /** The reply to the next matching request waits until the returned function is called. */
  holdNextReply(pattern) {
    const hold = { pattern };
    hold.released = new Promise((resolve) => (hold.release = resolve));
    network.holds.push(hold);
    return hold.release;
  },
  /** Every request whose body holds this text is answered with the server's own 500. */
  breakRequests: (text) => void network.broken.push(text),
  /** Every matching reply has these fields laid over its JSON. */
  amendReplies: (pattern, fields) => void network.edits.push({ pattern, fields }),
  reset() {
    dropConnections();
    Object.assign(network, untouched());
    if (!network.online) setOnline(true);
  },
});

const connectivity = () => ({
  type: network.online ? 'wifi' : 'none',
  isConnected: network.online,
  isInternetReachable: network.online,
  details: network.online ? { isConnectionExpensive: false } : null,
});

function assertReachable(url) {
  if (!LOOPBACK.includes(new URL(url).hostname)) throw new Error(`${url} is not on loopback.`);
  if (!network.online) throw new Error('The Internet connection appears to be offline.');
}

function takeFault(line) {
  const index = network.faults.findIndex(({ pattern }) => line.match(pattern));
  return index < 0 ? null : network.faults.splice(index, 1)[0].stage;
}

function amend(line, body) {
  const edit = network.edits.find(({ pattern }) => line.match(pattern));
  return edit ? Buffer.from(JSON.stringify({ ...JSON.parse(body), ...edit.fields })) : body;
}

async function upload(id, request, body) {
  for (let sent = 0; sent < body.length && !request.destroyed;) {
    const chunk = body.subarray(sent, sent + UPLOAD_CHUNK_BYTES);
    await new Promise((resolve) => request.write(chunk, resolve));
    sent += chunk.length;
    emit('didSendNetworkData', [id, sent, body.length]);
  }
  request.end();
}

async function exchange(id, { method, url, headers, data, responseType, incremental }, signal) {
  const line = `${method} ${new URL(url).pathname}`;
  network.requests.push(line);
  assertReachable(url);
  const fault = takeFault(line);
  if (fault === 'request') throw new Error('Could not connect to the server.');

  const encoded = encodeBody(data, headers);
  if (network.broken.some((text) => encoded.body.includes(text))) {
    await Promise.resolve();
    emit('didReceiveNetworkResponse', [id, 500, { 'content-type': 'application/json' }, url]);
    const failure = JSON.stringify({ code: 'internal', message: 'Something went wrong.' });
    emit('didReceiveNetworkData', [id, failure]);
    return;
  }
  const request = httpRequest(url, { method, headers: encoded.headers, agent: false, signal });
  requests.set(id, request);
  upload(id, request, encoded.body);
  const response = await new Promise((resolve, reject) =>
    request.on('response', resolve).on('error', reject),
  );
  const body = amend(line, Buffer.concat(await response.toArray()));
  const held = network.holds.findIndex(({ pattern }) => line.match(pattern));
  if (held >= 0) await network.holds.splice(held, 1)[0].released;
  if (fault === 'network') setOnline(false);
  if (fault) throw new Error('The network connection was lost.');

  emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
  if (responseType === 'base64') emit('didReceiveNetworkData', [id, body.toString('base64')]);
  else if (responseType === 'blob') emit('didReceiveNetworkData', [id, storeBlob(body)]);
  else if (!incremental) emit('didReceiveNetworkData', [id, body.toString()]);
  else emit('didReceiveNetworkIncrementalData', [id, body.toString(), body.length, body.length]);
}

async function send(id, options) {
  const signal = options.timeout ? AbortSignal.timeout(options.timeout) : undefined;
  const failure = await exchange(id, options, signal).catch((error) => error);
  requests.get(id)?.destroy();
  requests.delete(id);
  emit('didCompleteNetworkResponse', [id, failure?.message, Boolean(failure && signal?.aborted)]);
}

function sendOnIos({ incrementalUpdates, ...options }, onCreated) {
  const id = ++lastRequestId;
  onCreated(id);
  send(id, { ...options, incremental: incrementalUpdates });
}

function sendOnAndroid(method, url, id, pairs, data, responseType, incremental, timeout) {
  const headers = Object.fromEntries(pairs);
  send(id, { method, url, headers, data, responseType, incremental, timeout });
}

export const networkingModule = {
  ...emitterMethods,
  sendRequest: (...args) => (Platform.OS === 'ios' ? sendOnIos : sendOnAndroid)(...args),
  abortRequest: (id) => requests.get(id)?.destroy(new Error('Cancelled.')),
};

async function openSocket(url, protocols, headers, id) {
  network.requests.push('SOCKET');
  assertReachable(url);
  if (!network.allowsSockets) throw new Error('Expected HTTP 101 response.');
  const socket = new NodeWebSocket(url, protocols ?? [], { headers });
  sockets.set(id, socket);
  socket.on('open', () => emit('websocketOpen', { id, protocol: socket.protocol }));
  socket.on('message', (data) => emit('websocketMessage', { id, type: 'text', data: `${data}` }));
  socket.on('error', ({ message }) => emit('websocketFailed', { id, message }));
  socket.on('close', (code, reason) => {
    sockets.delete(id);
    emit('websocketClosed', { id, code, reason: `${reason}` });
  });
}

export const webSocketModule = {
  ...emitterMethods,
  connect(url, protocols, { headers }, id) {
    openSocket(url, protocols, headers, id).catch(({ message }) =>
      emit('websocketFailed', { id, message }),
    );
  },
  send: (text, id) => sockets.get(id)?.send(text),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
};

export const netInfoModule = {
  ...emitterMethods,
  configure() {},
  getCurrentState: async () => connectivity(),
};
