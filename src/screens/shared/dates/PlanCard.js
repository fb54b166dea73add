import { useState } from 'react';
import { View } from 'react-native';
import { dateStrings as strings } from '../../../common/strings/dates';
import { makeStyles } from '../../../common/theme';
import { Icon } from '../../../components/basics/Icon';
import { Text } from '../../../components/basics/Text';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/layout/Card';
import { useIsShortScreen } from '../../../components/layout/useIsShortScreen';
import { formatAppointment } from '../../../utils/format';
import { AcceptDate } from './AcceptDate';
import { PlaceWarning, concernAboutPlace } from './PlaceWarning';
import { PlanSheet } from './PlanSheet';
import { SafetyTips } from './SafetyTips';
import { stageOf } from './stageOf';

/** @import { DatePlan, Match } from '../../../common/rules' */

/** It stays above the messages, which must keep some room. Its sheet is set at full size. */
const PINNED_TEXT = { maxFontSizeMultiplier: 1.3, align: /** @type {const} */ ('left') };

/** @param {{ plan: DatePlan, match: Match }} props */
export function PlanCard({ plan, match }) {
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const [sheet, setSheet] = useState(/** @type {'plan' | 'tips' | null} */ (null));
  const stage = stageOf(plan, match);
  const concern = concernAboutPlace(plan, match);
  const status = strings.status[stage](match.profile.displayName);
  const ink = stage === 'agreed' ? 'success' : 'accent';
  useAnnouncement(status);

  return (
    <Card padded={false}>
      <View style={styles.top}>
        <Touchable onPress={() => setSheet('plan')} style={styles.summary}>
          {!isShort && (
            <Icon
              name={stage === 'agreed' ? 'checkmark-circle' : 'calendar'}
              size={26}
              color={ink}
            />
          )}
          <View aria-live="polite" style={styles.fill}>
            <Text variant="caption" color={ink} numberOfLines={1} {...PINNED_TEXT}>
              {status}
            </Text>
            <Text variant="bodyStrong" {...PINNED_TEXT}>
              {formatAppointment(plan.startsAt)}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={1} {...PINNED_TEXT}>
              {concern === 'abuse' ? strings.showPlace : plan.place}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
        <IconButton
          icon="shield-outline"
          label={strings.tips.title}
          onPress={() => setSheet('tips')}
        />
      </View>
      {concern && !isShort && (
        <View style={styles.warning}>
          <PlaceWarning concern={concern} match={match} />
        </View>
      )}
      {stage === 'invited' && !concern && !isShort && (
        <View style={styles.answers}>
          <Button
            compact
            variant="secondary"
            label={strings.otherOptions}
            onPress={() => setSheet('plan')}
            style={styles.fill}
          />
          <AcceptDate plan={plan} compact style={styles.fill} />
        </View>
      )}
      {sheet === 'plan' && <PlanSheet plan={plan} match={match} onClose={() => setSheet(null)} />}
      {sheet === 'tips' && <SafetyTips onClose={() => setSheet(null)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  top: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
  },
  fill: { flex: 1 },
  warning: { padding: space.md, paddingTop: 0 },
  answers: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingTop: 0 },
}));
