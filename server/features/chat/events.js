import { checkMessage, cleanText } from '../../../src/common/rules/index.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { markRead } from './markRead.js';
import { createMessageWriter } from './messageWriter.js';
import { OutgoingMessage, ReadMark } from './schemas.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { Realtime } from '../../platform/realtime.js' */

/**
 * @param {Realtime} realtime
 * @param {Context} context
 */
export function chatEvents(realtime, context) {
  const { announce, limits, transact } = context;
  const write = createMessageWriter(context);

  realtime.on('message:send', OutgoingMessage, async ({ member, socketId }, outgoing) => {
    await limits.messages(member.id);
    assertValid({ body: checkMessage(outgoing.body) });
    const draft = { ...outgoing, body: cleanText(outgoing.body), senderId: member.id };
    const stored = await write(draft);
    if (!stored) throw new Refusal('match_closed');

    const receipt = { id: stored.id, seq: stored.seq, sentAt: stored.sentAt.toISOString() };
    if (stored.recipientId) {
      const name = 'message:new';
      const payload = { ...draft, ...receipt, readAt: null };
      announce('notice', { userId: stored.recipientId, name, payload });
      announce('notice', { userId: member.id, name, payload, exceptSocketId: socketId });
    }
    return receipt;
  });

  realtime.on('message:read', ReadMark, async ({ member }, { matchId }) => {
    await limits.memberRequests(member.id);
    await transact((tx) => markRead(tx, member.id, matchId));
    return {};
  });
}
