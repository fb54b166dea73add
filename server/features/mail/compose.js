import { KINDS } from '../notices/kinds.js';

/** @import { StoredKind } from '../notices/kinds.js' */

/** It says nothing of dating, since others may see an inbox. */
const SUBJECT = 'You have an update';
const MAX_ITEMS = 10;

/**
 * One mail for all that a member has not seen. It holds no name, message or photo.
 * @param {{ kind: StoredKind, details: object }[]} notices oldest first
 * @param {{ publicUrl: string, unsubscribeUrl: string }} links
 */
export function composeMail(notices, { publicUrl, unsubscribeUrl }) {
  const linkTo = (/** @type {string} */ path) => new URL(path, publicUrl).href;
  const describe = (/** @type {typeof notices} */ chosen) => [
    ...new Set(
      chosen.map(({ kind, details }) => {
        const { title, mailText, path } = KINDS[kind];
        return `${mailText?.(details) ?? `${title}.`}\n${linkTo(path(details))}`;
      }),
    ),
  ];
  const essential = describe(notices.filter(({ kind }) => !KINDS[kind].setting));
  const others = describe(notices.filter(({ kind }) => KINDS[kind].setting));
  const leftOut = others.length - MAX_ITEMS;
  const paragraphs = [
    ...essential,
    ...others.slice(0, MAX_ITEMS),
    leftOut > 0 && `And ${leftOut} more.\n${linkTo('/notices')}`,
    '-- \nGift Based Dating',
    others.length > 0 && `Choose what we tell you about: ${linkTo('/settings/notifications')}`,
    others.length > 0 && `Unsubscribe: ${unsubscribeUrl}`,
  ];
  return {
    subject: SUBJECT,
    text: paragraphs.filter(Boolean).join('\n\n'),
    ...(others.length > 0 && { unsubscribeUrl }),
  };
}
