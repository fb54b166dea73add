import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

/** @import { Message } from '../../common/rules' */
/** @import { Unsent } from '../../redux/chat/outbox' */

/**
 * @typedef {object} Bubble
 * @property {'bubble'} type
 * @property {string} key the same before and after delivery
 * @property {string} [id] once it is stored
 * @property {string} clientId
 * @property {string} body
 * @property {string} time
 * @property {boolean} mine
 * @property {boolean} startsDay
 * @property {boolean} endsRun the last of several from one person in a short time
 * @property {'sending' | 'sent' | 'read'} [status]
 * @property {string} [failure]
 */

/** @typedef {Bubble | { type: 'beginning' | 'openers', key: string }} Row */

const RUN_MINUTES = 5;

/** @param {Message[]} messages */
export const startsAtFirstMessage = (messages) => (messages[0]?.seq ?? 1) === 1;

/**
 * Lays a chat out, oldest first.
 * @param {Message[]} messages
 * @param {Unsent[]} unsent
 * @param {string} theirId
 * @returns {Row[]}
 */
export function toRows(messages, unsent, theirId) {
  const isWhole = startsAtFirstMessage(messages);
  const lastMine = messages.filter(({ senderId }) => senderId !== theirId).at(-1);
  /** @type {Omit<Bubble, 'type' | 'key' | 'startsDay' | 'endsRun'>[]} */
  const said = [
    ...messages.map((message) => ({
      id: message.id,
      clientId: message.clientId,
      body: message.body,
      time: message.sentAt,
      mine: message.senderId !== theirId,
      status: message === lastMine ? statusOf(message) : undefined,
    })),
    ...unsent.map(({ clientId, body, queuedAt, failure }) => ({
      clientId,
      body,
      time: queuedAt,
      mine: true,
      status: /** @type {const} */ ('sending'),
      failure,
    })),
  ];

  /** @type {Row[]} */
  const rows = said.map((one, index) => {
    const [before, after] = [said[index - 1], said[index + 1]];
    const runGoesOn =
      after?.mine === one.mine && Math.abs(differenceInMinutes(after.time, one.time)) < RUN_MINUTES;
    return {
      ...one,
      type: 'bubble',
      key: `${one.mine ? 'mine' : 'theirs'}/${one.clientId}`,
      startsDay: before ? !isSameDay(before.time, one.time) : isWhole,
      endsRun: !runGoesOn,
    };
  });
  if (rows.length === 0) rows.push({ type: 'openers', key: 'openers' });
  return isWhole ? [{ type: 'beginning', key: 'beginning' }, ...rows] : rows;
}

/** @type {(message: Message) => Bubble['status']} */
const statusOf = ({ readAt }) => (readAt ? 'read' : 'sent');
