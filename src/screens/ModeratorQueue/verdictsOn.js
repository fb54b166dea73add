import { COMMUNITY_RULES } from '../../common/rules';
import { moderationStrings } from '../../common/strings/moderation';
import { KEYS } from '../shared/moderation/keyMap';
import { countMarked } from '../shared/moderation/MarkableProfile';

/** @import { ModerationQueue } from '../../common/rules' */
/** @import { Decision, Item } from '../../redux/moderation/slice' */

/**
 * A verdict's button and request. With `ask`, it takes a reason first.
 * @typedef {object} Verdict
 * @property {string} key
 * @property {string} label
 * @property {Decision['action']} action
 * @property {Decision['body']} [body]
 * @property {{ title: string, reasons: { note: string, common: string[] } }} [ask]
 */

/**
 * The verdicts that an item can get, each named for what it does.
 * @param {ModerationQueue} queue
 * @param {Item} item
 * @param {import('./CaseReview').Choices} choices
 * @returns {{ main: Verdict, other: Verdict, block?: Verdict }}
 */
export function verdictsOn(queue, item, choices) {
  const { reasons } = moderationStrings;
  if ('sanction' in item) {
    const { lift, keep } = moderationStrings.appealVerdicts[item.sanction.kind];
    const ask = { title: moderationStrings.keepTitle, reasons: reasons.appeals };
    return {
      main: { key: KEYS.approve, label: lift, action: 'approve' },
      other: { key: KEYS.reject, label: keep, action: 'reject', ask },
    };
  }

  const name = item.member?.displayName ?? moderationStrings.noProfile;
  /** @type {Verdict} */
  const block = {
    key: KEYS.block,
    label: moderationStrings.block,
    action: 'block',
    ask: { title: moderationStrings.blockTitle(name), reasons: reasons.block },
  };
  if (!('flags' in item)) {
    const ask = {
      title: moderationStrings.rejectTitle,
      reasons: 'posePrompt' in item ? reasons.verifications : reasons.videos,
    };
    return {
      main: { key: KEYS.approve, label: moderationStrings.approve, action: 'approve' },
      other: { key: KEYS.reject, label: moderationStrings.reject, action: 'reject', ask },
      block,
    };
  }

  // Approving a report upholds it, while approving a flag keeps what was flagged.
  const [uphold, dismiss] = /** @type {Decision['action'][]} */ (
    queue === 'reports' ? ['approve', 'reject'] : ['reject', 'approve']
  );
  const { through, reportCount } = item;
  const marked = countMarked(choices.remove);
  return {
    main: {
      key: KEYS.uphold,
      label: moderationStrings.uphold(reportCount > 0, marked),
      action: uphold,
      body: { ...choices, through, reason: COMMUNITY_RULES[choices.rule] },
    },
    other: {
      key: KEYS.dismiss,
      label: reportCount ? moderationStrings.dismiss : moderationStrings.keepAll,
      action: dismiss,
      body: { through },
      ask: reportCount
        ? { title: moderationStrings.dismissTitle, reasons: reasons.reports }
        : undefined,
    },
    block,
  };
}
