import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';
import { screenText } from './words/index.js';

/** @import { Match } from './apiTypes.js' */

export const REPLY_REMINDER_DAYS = 2;
const QUIET_CHAT_DAYS = 14;
export const CLOSED_CHAT_KEPT_DAYS = 90;

/** What can be said on ending a chat. They are fixed, so that nobody gets a last unkind word. */
export const FAREWELLS = Object.freeze({
  not_a_match: 'I enjoyed talking, but I don’t think we’re a match. I wish you well.',
  met_someone: 'I’ve met someone and want to see where it goes. All the best to you.',
  taking_a_break: 'I’m taking a break from dating. Thank you for the conversation.',
});

/** @typedef {keyof typeof FAREWELLS} Farewell */

export const FAREWELL_IDS = /** @type {Farewell[]} */ (Object.keys(FAREWELLS));

/** @param {string} body */
export function checkMessage(body) {
  return checkText(body, { max: TEXT_LIMITS.message, whenEmpty: 'Write a message first.' });
}

/**
 * What the devices warn of. Links and phone numbers are ordinary between two people who matched.
 * @param {string} body
 * @returns {'abuse' | 'money' | null}
 */
export function concernAbout(body) {
  const screening = screenText(body);
  if (screening.outcome === 'pass' || screening.category === 'contact') return null;
  return ['money', 'solicitation'].includes(screening.category) ? 'money' : 'abuse';
}

/** @param {Match} match */
export const lastActivity = ({ lastMessage, createdAt }) => lastMessage?.sentAt ?? createdAt;

/**
 * It is my turn unless I wrote last. A chat with nothing to read goes quiet after a while.
 * @param {Match} match
 * @param {Date} now
 * @returns {'mine' | 'theirs' | 'quiet'}
 */
export function whoseTurn(match, now) {
  const { lastMessage, profile, unreadCount, isNew } = match;
  const idleDays = (+now - Date.parse(lastActivity(match))) / 86_400_000;
  if (idleDays >= QUIET_CHAT_DAYS && !unreadCount && !isNew) return 'quiet';
  return !lastMessage || lastMessage.senderId === profile.userId ? 'mine' : 'theirs';
}
