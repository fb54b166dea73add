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

  realtime.on('message:send', OutgoingMessage, async (caller, outgoing) => {
    const { matchId, clientId } = outgoing;
    const senderId = caller.member.id;
    const refundOnOutage = await limits.messages(senderId);
    assertValid({ body: checkMessage(outgoing.body) });
    const body = cleanText(outgoing.body);
    const stored = await write({ matchId, clientId, senderId, body }).catch(refundOnOutage);
    if (!stored) throw new Refusal('match_closed');

    const { id, seq, sentAt, recipientId } = stored;
    if (recipientId) {
      // Spelled out, because spreading objects is slow and this runs for every message.
      const payload = { id, matchId, clientId, seq, senderId, body, sentAt, readAt: null };
      announce('socketEvent', { userId: recipientId, name: 'message:new', payload, from: caller });
    }
    return { id, seq, sentAt };
  });

  realtime.on('message:read', ReadMark, async ({ member }, mark) => {
    const refundOnOutage = await limits.memberRequests(member.id);
    await transact((tx) => markRead(tx, member.id, mark)).catch(refundOnOutage);
    return {};
  });
}
