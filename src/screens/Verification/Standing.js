import { verificationStrings } from '../../common/strings/verification';
import { Chip } from '../../components/Chip';
import { Points, PortraitHero } from '../shared/Explainer';

const LOOKS = /** @type {const} */ ({
  none: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'accent', icon: 'hourglass-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'refresh' },
});

/** @param {import('../../common/rules').Me['verification']} props */
export function Standing({ status, reason }) {
  const { tone, icon } = LOOKS[status];
  const { pose, review, privacy } = verificationStrings.steps;
  return (
    <>
      <PortraitHero
        reason={status === 'rejected' ? reason : null}
        icon={icon}
        status={<Chip tone={tone} label={verificationStrings.status[status]} />}
        title={verificationStrings.titles[status]}
        message={verificationStrings.messages[status]}
      />
      {(status === 'none' || status === 'pending') && (
        <Points
          points={[
            ...(status === 'none'
              ? [{ icon: /** @type {const} */ ('hand-left-outline'), ...pose }]
              : []),
            { icon: 'people-outline', ...review },
            { icon: 'lock-closed-outline', ...privacy },
          ]}
        />
      )}
    </>
  );
}
