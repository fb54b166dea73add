import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { createClient } from '../../server/testing/client.js';
import { EVENTS_MISSED } from '../../src/common/rules/index.js';
import { randomInt } from './random.js';

const RETRY_MS = 200;
const ACK_TIMEOUT_MS = 10_000;

/**
 * Behaves as the app does: it repeats whatever got no answer, and fetches what it missed when it
 * connects or is told to. Each request and connection goes to any server, as through a balancer.
 * A refusal other than "unavailable" ends the run.
 */
export function createDevice(member, urls, count) {
  const anyUrl = () => urls[randomInt('server to call', urls.length)];
  let { accessToken, refreshToken } = member;
  let refreshing;
  let socket;
  let nextUrl;
  let isClosed = false;
  /** The chat as this device knows it, by message number. */
  const history = new Map();
  const remember = ({ seq, id, clientId, body }) => history.set(seq, { seq, id, clientId, body });

  /** Each notice, as often as it was shown. */
  const shownNotices = [];
  let showing = Promise.resolve();

  /** Unlike the app it remembers nothing, so a lost "seen" would show a notice twice. */
  async function showUnseenNotices() {
    let cursor = '';
    do {
      const page = await untilAnswered((client) =>
        client.get(`/notices?limit=100&cursor=${cursor}`),
      );
      for (const notice of page.items.filter(({ seenAt }) => !seenAt)) {
        shownNotices.push(notice);
        count('notices shown');
        await untilAnswered((client) => client.post(`/notices/${notice.id}/seen`));
      }
      cursor = page.nextCursor;
    } while (cursor);
  }

  function refresh() {
    refreshing ??= untilAnswered((client) => client.post('/auth/refresh', { refreshToken }))
      .then((tokens) => ({ accessToken, refreshToken } = tokens))
      .finally(() => (refreshing = undefined));
    return refreshing;
  }

  async function untilAnswered(ask) {
    for (;;) {
      const answer = await ask(createClient(anyUrl(), accessToken)).catch((error) => {
        if (!(error instanceof TypeError && error.cause)) throw error;
      });
      if (answer?.status < 300) return answer.body;
      if (answer?.status === 401) await refresh();
      else if (answer) assert.equal(answer.body.code, 'unavailable', JSON.stringify(answer.body));
      count(answer ? `requests answered ${answer.status}` : 'requests unanswered');
      await sleep(RETRY_MS);
    }
  }

  async function catchUp(matchId) {
    let complete = 0;
    while (history.has(complete + 1)) complete++;
    let cursor = '';
    do {
      const path = `/matches/${matchId}/messages?limit=100&cursor=${cursor}`;
      const { items, nextCursor } = await untilAnswered((client) => client.get(path));
      items.forEach(remember);
      cursor = items.at(-1)?.seq > complete && nextCursor;
    } while (cursor);
  }

  async function stayConnected(matchId) {
    while (!isClosed) {
      const auth = { token: accessToken };
      socket = io(nextUrl ?? anyUrl(), {
        transports: ['websocket'],
        auth,
        reconnection: false,
        forceNew: true,
      });
      nextUrl = undefined;
      socket.on('message:new', remember);
      for (const name of ['connect', EVENTS_MISSED]) socket.on(name, () => catchUp(matchId));
      for (const name of ['connect', EVENTS_MISSED, 'notice:new']) {
        socket.on(name, () => (showing = showing.then(showUnseenNotices)));
      }
      const cause = await new Promise((end) =>
        socket.on('disconnect', end).on('connect_error', end),
      );
      socket.close();
      if (isClosed) return;
      if (typeof cause === 'string' && !nextUrl) count('connections lost');
      if (cause.data?.code === 'unauthorized') await refresh();
      await sleep(RETRY_MS);
    }
  }

  /** Gives the message once it is acknowledged. */
  async function send(message) {
    for (;;) {
      if (socket.connected) {
        const sending = socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', message);
        const { error, ...receipt } = await sending.catch(() => ({
          error: { code: 'unavailable' },
        }));
        if (!error) return remember({ ...message, ...receipt }).get(receipt.seq);
        assert.equal(error.code, 'unavailable');
        count('messages sent again');
      }
      await sleep(RETRY_MS);
    }
  }

  return {
    id: member.id,
    history,
    shownNotices,
    untilAnswered,
    stayConnected,
    send,
    moveTo(url) {
      nextUrl = url;
      if (socket.connected) socket.close();
    },
    close() {
      isClosed = true;
      socket?.close();
    },
  };
}
