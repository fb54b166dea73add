import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

/** @param {string} body */
export function checkMessage(body) {
  return checkText(body, { max: TEXT_LIMITS.message, whenEmpty: 'Write a message first.' });
}
