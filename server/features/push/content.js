/** @import { PushData } from '../../adapters/types.js' */
/** @import { SocketEvent } from '../../platform/context.js' */

/**
 * Each kind's switch and words. They name nobody, since anyone nearby can read a lock screen.
 */
export const KINDS = /** @type {const} */ ({
  gift: { setting: 'gifts', title: 'You have a gift', body: 'See who sent it.' },
  match: { setting: 'matches', title: 'You have a new match', body: 'Say hello.' },
  message: { setting: 'messages', title: 'You have a new message', body: 'Open the chat.' },
  review: { setting: 'reviews', title: 'Your review is done', body: 'See the result.' },
});

/**
 * The push that an event calls for, if any. Nobody is told about their own action.
 * @param {SocketEvent} socketEvent
 * @returns {PushData | null}
 */
export function pushDataFor({ name, payload, isOwnAction }) {
  if (isOwnAction) return null;
  switch (name) {
    case 'message:new':
      return { kind: 'message', matchId: payload.matchId };
    case 'gift:received':
      return { kind: 'gift' };
    case 'match:new':
      return { kind: 'match', matchId: payload.id };
    case 'review:decided':
      return { kind: 'review', review: payload.kind };
    default:
      return null;
  }
}

/**
 * Pushes with one topic replace each other, in the queue and on the phone.
 * @param {PushData} data
 */
export const topicOf = ({ kind, matchId, review }) => `${kind}:${matchId ?? review ?? 'any'}`;
