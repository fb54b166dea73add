import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { moderationStrings } from '../../common/strings/moderation';
import { navigationStrings } from '../../common/strings/navigation';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { ErrorState } from '../../components/feedback/StateViews';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { useGetMemberPageQuery } from '../../redux/moderation/moderatedMembersApi';
import { formatDate } from '../../utils/format';
import { Columns } from '../shared/moderation/Columns';
import { MarkableProfile, countMarked } from '../shared/moderation/MarkableProfile';
import { MemberHeading } from '../shared/moderation/MemberHeading';
import { MemberReports } from '../shared/moderation/MemberReports';
import { MemberRow } from '../shared/moderation/MemberRow';
import { Section } from '../shared/moderation/Section';
import { AccountActions } from './AccountActions';
import { History } from './History';
import { StepSheet } from './StepSheet';

/** @import { FoundMember, Removal } from '../../common/rules' */
/** @import { Step } from './StepSheet' */

/** @param {import('../../common/routes').ScreenProps<'ModeratorMember'>} props */
export function ModeratorMemberScreen({ navigation, route }) {
  const { userId } = route.params;
  const { data: page, error, refetch } = useGetMemberPageQuery(userId);
  const [step, setStep] = useState(/** @type {Step | null} */ (null));
  const [remove, setRemove] = useState(/** @type {Removal} */ ({}));
  const takesKeys = useIsFocused() && !step;
  const title = navigationStrings.titles.ModeratorMember;

  if (!page) {
    return (
      <Screen wide title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }

  const { member } = page;
  const marked = countMarked(remove);
  const facts = [
    page.role === 'moderator' && moderationStrings.moderator,
    !member && moderationStrings.accountStatus[page.status],
    member?.city,
    moderationStrings.joined(formatDate(page.joinedAt)),
    userId,
  ];
  const record = (
    <>
      <History userId={userId} onReverse={(decision) => setStep({ kind: 'reverse', decision })} />
      <MemberReports userId={userId} member={member} />
    </>
  );
  const profile = (
    <>
      {member && (
        <MarkableProfile
          member={member}
          removal={remove}
          onChange={setRemove}
          takesKeys={takesKeys}
        />
      )}
      {marked > 0 && (
        <Button
          label={moderationStrings.uphold(false, marked)}
          onPress={() => setStep({ kind: 'remove', remove })}
        />
      )}
      <Linked title={moderationStrings.sameMailbox} accounts={page.sameMailbox} />
      <Linked title={moderationStrings.samePhotos} accounts={page.samePhotos} />
    </>
  );
  const footer = (
    <AccountActions page={page} takesKeys={takesKeys} onStep={setStep} onBack={navigation.goBack} />
  );

  return (
    <Screen wide title={title} footer={footer}>
      <MemberHeading member={member} />
      <Text variant="small" color="textMuted" selectable>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {page.sanctions.map(({ id, kind, reason }) => (
        <Banner
          key={id}
          icon="warning-outline"
          message={`${moderationStrings.inForce[kind]}: ${reason}`}
        />
      ))}
      <Columns first={record} second={profile} />
      {step && (
        <StepSheet
          step={step}
          page={page}
          onClose={() => setStep(null)}
          onDone={() => setRemove({})}
        />
      )}
    </Screen>
  );
}

/** @param {{ title: string, accounts: FoundMember[] }} props */
function Linked({ title, accounts }) {
  return (
    <Section title={title}>
      {accounts.length > 0 ? (
        <Card padded={false}>
          {accounts.map((account) => (
            <MemberRow key={account.userId} member={account} />
          ))}
        </Card>
      ) : (
        <Text color="textMuted">{moderationStrings.noOtherAccounts}</Text>
      )}
    </Section>
  );
}
