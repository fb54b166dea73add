import { View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { safetyStrings } from '../../common/strings/safety';
import { makeStyles } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Text } from '../../components/basics/Text';
import { formatDay, formatTime } from '../../utils/format';
import { Section } from './Section';

/**
 * What was reported, what the two wrote, and what was reported before.
 * @param {{ report: import('../../common/rules').ReportItem }} props
 */
export function Evidence({ report }) {
  const styles = useStyles();
  const { reason, text, evidence, earlierReports, member } = report;
  const name = member?.displayName ?? moderationStrings.erased;
  return (
    <>
      <Card>
        <Section title={moderationStrings.reportedFor}>
          <Text
            variant="heading"
            color={reason === 'underage' || reason === 'abuse' ? 'danger' : 'text'}
          >
            {safetyStrings.reasons[reason].title}
          </Text>
          {Boolean(text) && <Text>{text}</Text>}
        </Section>
      </Card>
      <Section title={moderationStrings.earlierReports(earlierReports.length)}>
        {earlierReports.length > 0 && (
          <ChipRow>
            {earlierReports.map(({ reason: earlier, outcome, createdAt }, index) => (
              <Chip
                key={index}
                tone={outcome === 'upheld' ? 'danger' : 'neutral'}
                label={[
                  safetyStrings.reasons[earlier].title,
                  moderationStrings.outcomes[outcome],
                  formatDay(createdAt),
                ].join(' · ')}
              />
            ))}
          </ChipRow>
        )}
      </Section>
      {Boolean(evidence.giftNote) && (
        <Section title={moderationStrings.giftNote}>
          <Text>{evidence.giftNote}</Text>
        </Section>
      )}
      {evidence.messages.length > 0 && (
        <Section title={moderationStrings.messages}>
          {evidence.messages.map(({ fromTarget, body, sentAt }, index) => (
            <View key={index} style={[styles.bubble, fromTarget ? styles.target : styles.reporter]}>
              <Text variant="caption" color="textMuted">
                {fromTarget ? name : moderationStrings.reporter} ·{' '}
                {moderationStrings.sent(formatDay(sentAt), formatTime(sentAt))}
              </Text>
              <Text>{body}</Text>
            </View>
          ))}
        </Section>
      )}
      {!evidence.giftNote && evidence.messages.length === 0 && (
        <Text color="textMuted">{moderationStrings.noEvidence}</Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  target: { alignSelf: 'flex-start', backgroundColor: colors.accentSoft },
  reporter: { alignSelf: 'flex-end', backgroundColor: colors.surfaceMuted },
}));
