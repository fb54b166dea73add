import { screenText } from '../../../src/common/rules/index.js';
import { raiseFlag } from '../flags/flags.js';

/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

/**
 * Everything that a member wrote on their profile. A cause's line is named `causeNotes.<id>`.
 * @param {Pick<ProfileRow, 'displayName' | 'bio' | 'work' | 'causeNotes'>} profile
 * @returns {Record<string, string>}
 */
function textsOf({ displayName, bio, work, causeNotes }) {
  const notes = Object.entries(causeNotes).map(([id, note]) => [`causeNotes.${id}`, note]);
  return { displayName, bio, work, ...Object.fromEntries(notes) };
}

/**
 * Asks a moderator to read new text that may be hate, solicitation or a scam.
 * @param {Tx} tx
 * @param {ProfileRow} saved
 * @param {ProfileRow | undefined} previous
 */
export async function flagTexts(tx, saved, previous) {
  const before = previous && textsOf(previous);
  for (const [field, text] of Object.entries(textsOf(saved))) {
    if (text === before?.[field]) continue;
    const screening = screenText(text);
    if (screening.outcome === 'pass') continue;
    await raiseFlag(tx, saved.userId, { kind: 'text', field, text, category: screening.category });
  }
}
