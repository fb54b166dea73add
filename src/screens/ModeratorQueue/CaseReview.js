import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { COMMUNITY_RULES, COMMUNITY_RULE_IDS } from '../../common/rules';
import { moderationStrings } from '../../common/strings/moderation';
import { safetyStrings } from '../../common/strings/safety';
import { Text } from '../../components/basics/Text';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Banner } from '../../components/feedback/Banner';
import { formatDay } from '../../utils/format';
import { Columns } from '../shared/moderation/Columns';
import { KEYS } from '../shared/moderation/keyMap';
import { MarkableProfile } from '../shared/moderation/MarkableProfile';
import { ReportCard } from '../shared/moderation/ReportCard';
import { Section } from '../shared/moderation/Section';

/** @import { CommunityRule, Flag, FlagItem, Removal, ReportItem } from '../../common/rules' */

/** @typedef {{ remove: Removal, rule: CommunityRule }} Choices what upholding the case will do */

/**
 * All that is open about one member, beside their profile.
 * @param {object} props
 * @param {ReportItem | FlagItem} props.item
 * @param {Choices} props.choices
 * @param {(choices: Choices) => void} props.onChange
 * @param {boolean} props.takesKeys
 */
export function CaseReview({ item, choices, onChange, takesKeys }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { member, reports, reportCount, flags } = item;
  const openMember = (/** @type {string} */ userId) =>
    navigation.navigate('ModeratorMember', { userId });
  const decided = item.earlierReports.filter(({ outcome }) => outcome !== 'open');
  const nextRule = COMMUNITY_RULE_IDS[COMMUNITY_RULE_IDS.indexOf(choices.rule) + 1];
  useShortcuts(
    { [KEYS.nextRule]: () => onChange({ ...choices, rule: nextRule ?? COMMUNITY_RULE_IDS[0] }) },
    takesKeys,
    { repeatable: true },
  );

  const findings = (
    <>
      <View>
        <Text variant="bodyStrong">{moderationStrings.caseSummary(reportCount, flags.length)}</Text>
        <Text variant="small" color="textMuted">
          {moderationStrings.theyWillRead(COMMUNITY_RULES[choices.rule])}
        </Text>
      </View>
      {flags.map((flag) => (
        <FlagLine key={flag.id} flag={flag} onOpenMember={openMember} />
      ))}
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} member={member} />
      ))}
      {reportCount > reports.length && (
        <Button
          variant="secondary"
          label={moderationStrings.moreReports(reportCount - reports.length)}
          onPress={() => openMember(item.userId)}
        />
      )}
      <Section title={moderationStrings.decidedReports(decided.length)}>
        <ChipRow>
          {decided.map(({ reason, outcome, createdAt }, index) => (
            <Chip
              key={index}
              tone={outcome === 'upheld' ? 'danger' : 'neutral'}
              label={[
                safetyStrings.reasons[reason].title,
                moderationStrings.outcomes[outcome],
                formatDay(createdAt),
              ].join(' · ')}
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );

  const response = (
    <>
      {member && (
        <MarkableProfile
          member={member}
          flags={flags}
          removal={choices.remove}
          onChange={(remove) => onChange({ ...choices, remove })}
          takesKeys={takesKeys}
        />
      )}
      <Section title={moderationStrings.ruleBroken}>
        <ChipRow role="radiogroup" aria-label={moderationStrings.ruleBroken}>
          {COMMUNITY_RULE_IDS.map((rule) => (
            <Chip
              key={rule}
              choice="radio"
              label={moderationStrings.rules[rule]}
              selected={rule === choices.rule}
              onPress={() => onChange({ ...choices, rule })}
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );

  return <Columns first={findings} second={response} />;
}

/** @param {{ flag: Flag, onOpenMember: (userId: string) => void }} props */
function FlagLine({ flag: { kind, field, category, text, otherUserId }, onOpenMember }) {
  const place = field && moderationStrings.flagFields[field.split('.')[0]];
  const found = moderationStrings.flagCategories[category ?? ''];
  return (
    <Banner
      tone="accent"
      icon="flag-outline"
      message={place ? `${place}: ${found}` : moderationStrings.flagKinds[kind]}
      action={
        otherUserId
          ? { label: moderationStrings.otherAccount, onPress: () => onOpenMember(otherUserId) }
          : undefined
      }
    >
      {Boolean(text) && <Text>{text}</Text>}
    </Banner>
  );
}
