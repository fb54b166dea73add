const MAX_EMAIL_LENGTH = 254;
// One plain mailbox: nothing that a mail header would read as a name, comment or second address.
const EMAIL = /^[^\s\p{C}@,;:<>()[\]"\\]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

/** A request with this header gets its refresh token as an HttpOnly cookie, not in the body. */
export const REFRESH_COOKIE_HEADER = 'x-refresh-cookie';

/** @param {string} email */
export function cleanEmail(email) {
  return email.trim().normalize('NFC').toLowerCase();
}

/**
 * @param {string} email
 * @returns {string | undefined} what is wrong, if anything
 */
export function checkEmail(email) {
  const cleaned = cleanEmail(email);
  return cleaned.length <= MAX_EMAIL_LENGTH && EMAIL.test(cleaned)
    ? undefined
    : 'Enter an e-mail address like name@example.com.';
}

/**
 * Codes are digits: usually six, and more for an address that is being guessed at.
 * @param {string} code as typed or pasted, in any script's digits
 */
export function cleanCode(code) {
  return (code.match(/\p{Nd}/gu) ?? []).map(digitValue).join('');
}

/**
 * Unicode keeps every script's digits in a run of ten that starts at zero.
 * @param {string} digit
 */
function digitValue(digit) {
  const codePoint = Number(digit.codePointAt(0));
  let first = codePoint;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first--;
  return (codePoint - first) % 10;
}
