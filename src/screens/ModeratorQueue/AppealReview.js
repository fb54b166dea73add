import { moderationStrings } from '../../common/strings/moderation';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { Columns } from '../shared/moderation/Columns';
import { MemberReports } from '../shared/moderation/MemberReports';
import { PhotoGrid } from '../shared/moderation/PhotoGrid';
import { Section } from '../shared/moderation/Section';
import { formatMoment } from '../shared/moderation/formatMoment';

const PHOTO_HEIGHT = 220;

/**
 * What the member says, against what was decided and why.
 * @param {{ item: import('../../common/rules').AppealItem, shown: boolean }} props
 */
export function AppealReview({ item: { userId, member, text, sanction }, shown }) {
  const appeal = (
    <>
      <Section
        title={`${moderationStrings.sanctions[sanction.kind]} · ${formatMoment(sanction.createdAt)}`}
      >
        <Text>{sanction.reason}</Text>
      </Section>
      <Card>
        <Section title={moderationStrings.theirAppeal}>
          <Text>{text}</Text>
        </Section>
      </Card>
      {member && (
        <Section title={moderationStrings.profileNow}>
          <PhotoGrid photos={member.photos} columns={3} height={PHOTO_HEIGHT} />
          {Boolean(member.bio) && <Text>{member.bio}</Text>}
        </Section>
      )}
    </>
  );
  return (
    <Columns first={appeal} second={shown && <MemberReports userId={userId} member={member} />} />
  );
}
