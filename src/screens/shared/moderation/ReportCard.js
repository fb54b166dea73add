import { useState } from 'react';
import { View } from 'react-native';
import { moderationStrings } from '../../../common/strings/moderation';
import { safetyStrings } from '../../../common/strings/safety';
import { makeStyles } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/buttons/Chip';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { useGetReportQuery } from '../../../redux/moderation/moderationApi';
import { toFailure } from '../../../utils/network/errors';
import { FiledProfile } from './FiledProfile';
import { Section } from './Section';
import { formatMoment } from './formatMoment';

/** @import { Evidence, FiledReport, ReviewedMember } from '../../../common/rules' */

const GRAVE = ['child_safety', 'underage', 'abuse'];

/**
 * One report with its evidence. A long chat opens on its end and on what the reporter pointed at.
 * @param {{ report: FiledReport, member: ReviewedMember | null }} props
 */
export function ReportCard({ report, member }) {
  const styles = useStyles();
  const [wantsAll, setWantsAll] = useState(false);
  const whole = useGetReportQuery(report.id, { skip: !wantsAll });
  const { reason, text, outcome, createdAt, messageCount } = report;
  const { messages, giftNote, datePlaces, profile } = (whole.data ?? report).evidence;
  const name = profile?.displayName ?? member?.displayName ?? moderationStrings.noProfile;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" heading={3} color={GRAVE.includes(reason) ? 'danger' : 'text'}>
          {safetyStrings.reasons[reason].title}
        </Text>
        {outcome !== 'open' && <Chip small label={moderationStrings.outcomes[outcome]} />}
        <Text variant="small" color="textMuted" style={styles.time}>
          {formatMoment(createdAt)}
        </Text>
      </View>
      {Boolean(text) && <Text>{text}</Text>}
      {Boolean(giftNote) && (
        <Section title={moderationStrings.giftNote}>
          <Text>{giftNote}</Text>
        </Section>
      )}
      {datePlaces.length > 0 && (
        <Section title={moderationStrings.datePlaces}>
          {datePlaces.map((place) => (
            <Text key={place}>{place}</Text>
          ))}
        </Section>
      )}
      {messages.length > 0 && (
        <Section title={moderationStrings.messages(messages.length, messageCount)}>
          {messages.length < messageCount && (
            <Button
              compact
              variant="secondary"
              label={moderationStrings.allMessages(messageCount)}
              busy={whole.isFetching}
              onPress={() => (wantsAll ? whole.refetch() : setWantsAll(true))}
            />
          )}
          <Banner tone="error" message={whole.error && toFailure(whole.error).message} />
          {messages.map((message, index) => (
            <Line key={index} message={message} name={name} />
          ))}
        </Section>
      )}
      {profile && <FiledProfile filed={profile} now={member} />}
    </Card>
  );
}

/** @param {{ message: Evidence['messages'][number], name: string }} props */
function Line({ message: { fromTarget, body, sentAt, pointedAt }, name }) {
  const styles = useStyles();
  const caption = [fromTarget ? name : moderationStrings.reporter, formatMoment(sentAt)];
  return (
    <View
      style={[
        styles.bubble,
        fromTarget ? styles.target : styles.reporter,
        pointedAt && styles.pointedAt,
      ]}
    >
      {pointedAt && (
        <Text variant="label" color="danger">
          {moderationStrings.pointedAt}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {caption.join(' · ')}
      </Text>
      <Text>{body}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { gap: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  time: { marginStart: 'auto' },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  target: { alignSelf: 'flex-start', backgroundColor: colors.accentSoft },
  reporter: { alignSelf: 'flex-end', backgroundColor: colors.surfaceMuted },
  pointedAt: { borderWidth: 2, borderColor: colors.danger },
}));
