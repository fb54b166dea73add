import { verificationStrings } from '../../common/strings/verification';
import { Chip } from '../../components/buttons/Chip';
import { Banner } from '../../components/feedback/Banner';
import { Points, PortraitHero } from '../shared/Explainer';

const { pose, review, privacy, erased, keeping } = verificationStrings.steps;

/** @type {Record<keyof typeof LOOKS, Parameters<typeof Points>[0]['points']>} */
const POINTS = {
  none: [
    { icon: 'hand-left-outline', ...pose },
    { icon: 'people-outline', ...review },
    { icon: 'lock-closed-outline', ...privacy },
  ],
  pending: [
    { icon: 'people-outline', ...review },
    { icon: 'lock-closed-outline', ...privacy },
  ],
  verified: [
    { icon: 'lock-closed-outline', ...erased },
    { icon: 'shield-checkmark-outline', ...keeping },
  ],
  rejected: [],
};

const LOOKS = /** @type {const} */ ({
  none: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'neutral', icon: 'hourglass-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'refresh' },
});

/** @param {import('../../common/rules').Me['verification']} props */
export function Standing({ status, reason }) {
  if (!(status in LOOKS)) return <Banner message={verificationStrings.unknownStatus} />;
  const { tone, icon } = LOOKS[status];
  return (
    <>
      <PortraitHero
        reason={status === 'rejected' ? reason : null}
        icon={icon}
        status={<Chip tone={tone} label={verificationStrings.status[status]} />}
        title={verificationStrings.titles[status]}
        message={verificationStrings.messages[status]}
      />
      {POINTS[status].length > 0 && <Points points={POINTS[status]} />}
    </>
  );
}
