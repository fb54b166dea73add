// Socket.IO's frames, written by hand because its client cannot send a malformed one.
import { once } from 'node:events';
import fc from 'fast-check';
import WebSocket from 'ws';
import { HANG_MS } from './requests.js';
import { anyJson, damaged, nearMiss, oddText } from './values.js';

export const CLOSED = Symbol('closed');

/** After this packet a client is owed no answer. */
const GOODBYE = '41';

export async function openSocket(serverUrl) {
  const socket = new WebSocket(`${serverUrl}/socket.io/?EIO=4&transport=websocket`);
  socket.on('message', (frame) => String(frame) === '2' && socket.send('3'));
  await once(socket, 'message');
  let lastId = 0;

  /** Sends a frame, and gives the JSON of the next one that starts with `prefix`, or CLOSED. */
  const exchange = (frame, prefix) =>
    new Promise((resolve, reject) => {
      if (socket.readyState !== WebSocket.OPEN) return resolve(CLOSED);
      const timer = setTimeout(() => reject(new Error('No answer came')), HANG_MS);
      const finish = (outcome) => {
        clearTimeout(timer);
        socket.off('message', onMessage).off('close', onClose);
        resolve(outcome);
      };
      const onClose = () => finish(CLOSED);
      function onMessage(data) {
        if (prefix.test(data)) finish(JSON.parse(String(data).replace(prefix, '')));
      }
      socket.on('message', onMessage).on('close', onClose).send(frame);
    });

  return {
    send: (frame) => socket.send(frame),
    close: () => socket.terminate(),
    /** Gives `{sid}`, a refusal as `{data}`, or CLOSED. */
    join: (authJson) => exchange(`40${authJson}`, /^4[04](?={)/),
    /** Gives the acknowledgement, or CLOSED. */
    async emit(name, json) {
      const id = (lastId += 1);
      const answer = await exchange(`42${id}["${name}",${json}]`, new RegExp(`^43${id}(?=\\[)`));
      return answer === CLOSED ? answer : answer[0];
    },
  };
}

export const badHandshakes = (token) =>
  fc.oneof(
    anyJson,
    anyJson.map((json) => `{"token":${json}}`),
    nearMiss(token).map((bad) => JSON.stringify({ token: bad })),
  );

/** Frames that ask for no answer: unknown events, odd arguments, and broken packets. */
export function badFrames(name, payload) {
  const good = `42${JSON.stringify([name, payload])}`;
  return fc
    .oneof(
      anyJson.map((json) => `42[${json},${JSON.stringify(payload)}]`),
      fc.array(anyJson, { maxLength: 3 }).map((list) => `42[${[`"${name}"`, ...list]}]`),
      fc.constantFrom('error', 'disconnect', 'connect', 'constructor').map((odd) => `42["${odd}"]`),
      fc.tuple(fc.nat(69), oddText).map(([type, text]) => `${type}${text}`),
      nearMiss(good),
      damaged(Buffer.from(good)),
    )
    .filter((frame) => !String(frame).startsWith(GOODBYE));
}
