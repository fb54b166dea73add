import { useState } from 'react';
import { moderationStrings, ruleNamed } from '../../common/strings/moderation';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Banner } from '../../components/feedback/Banner';
import { useAppDispatch } from '../../redux/hooks';
import { useModerateMutation } from '../../redux/moderation/moderatedMembersApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { ReasonSheet } from '../shared/moderation/ReasonSheet';

/** @import { MemberPage, PastDecision, Removal } from '../../common/rules' */

/**
 * @typedef {{ kind: 'warn' | 'suspend' | 'block' | 'unblock' }
 *   | { kind: 'remove', remove: Removal }
 *   | { kind: 'reverse', decision: PastDecision }} Step
 */

const SUSPENSION_CHOICES = [1, 3, 7, 30];

/**
 * Asks why, takes the step, and stays to say so if it fails.
 * @param {{ step: Step, page: MemberPage, onClose: () => void, onDone: () => void }} props
 */
export function StepSheet({ step, page, onClose, onDone }) {
  const dispatch = useAppDispatch();
  const [moderate, { isLoading, error }] = useModerateMutation();
  const [days, setDays] = useState(7);
  const words = moderationStrings.steps[step.kind];
  const name = page.member?.displayName ?? moderationStrings.noProfile;

  /** @param {string} reason */
  async function take(reason) {
    if (isLoading) return;
    const subject =
      step.kind === 'reverse' ? `decisions/${step.decision.id}` : `users/${page.userId}`;
    const rule = ruleNamed(reason);
    const body = {
      reason,
      ...(step.kind === 'suspend' && { days }),
      ...(step.kind === 'block' && { rule }),
      ...(step.kind === 'remove' && { remove: step.remove, rule: rule ?? 'other' }),
    };
    if ((await moderate({ path: `${subject}/${step.kind}`, body })).error) return;
    dispatch(toastShown(words.done, 'success'));
    onDone();
    onClose();
  }

  return (
    <ReasonSheet
      title={words.title(step.kind === 'reverse' ? step.decision.action : name)}
      confirmLabel={words.label}
      reasons={words.reasons}
      onReason={take}
      onClose={() => !isLoading && onClose()}
    >
      <Banner tone="error" message={error && toFailure(error).message} />
      {step.kind === 'suspend' && (
        <ChipRow role="radiogroup" aria-label={moderationStrings.howLong}>
          {SUSPENSION_CHOICES.map((choice) => (
            <Chip
              key={choice}
              choice="radio"
              label={moderationStrings.days(choice)}
              selected={choice === days}
              onPress={() => setDays(choice)}
            />
          ))}
        </ChipRow>
      )}
    </ReasonSheet>
  );
}
