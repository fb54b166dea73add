// Other people, acting over the socket.
import { randomUUID } from 'node:crypto';
import { WebSocket as WebSocketTransport } from 'engine.io-client';
import { io } from 'socket.io-client';
import NodeWebSocket from 'ws';
import { server } from './server';

/** Node's own connection, which stays up while the fake phone is offline. */
class OtherPhone extends WebSocketTransport {
  createSocket(url) {
    return new NodeWebSocket(url);
  }
}

async function emit(member, name, payloads) {
  const socket = io(server.url, {
    transports: [OtherPhone],
    auth: { token: member.token },
    forceNew: true,
  });
  try {
    for (const payload of payloads) {
      const { error } = await socket.emitWithAck(name, payload);
      if (error) throw new Error(`${name} was refused: ${error.message}`);
    }
  } finally {
    socket.close();
  }
}

export const say = (member, match, ...bodies) =>
  emit(
    member,
    'message:send',
    bodies.map((body) => ({ matchId: match.id, clientId: randomUUID(), body })),
  );

export const read = (member, match) => emit(member, 'message:read', [{ matchId: match.id }]);

/** What the server holds of a chat, oldest first. */
export async function storedMessages(member, match) {
  const { items } = await member.call('GET', `/matches/${match.id}/messages?limit=100`);
  return items.reverse();
}
