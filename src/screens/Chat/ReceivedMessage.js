import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { concernAbout } from '../../common/rules';
import { chatStrings as strings } from '../../common/strings/chat';
import { safetyStrings } from '../../common/strings/safety';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Balloon } from './Balloon';

/**
 * The other person's message. Abuse is folded, talk of money comes with a warning, and a tap on any
 * message offers to report it. The words are checked here, on the device.
 * @param {{ bubble: import('./rows').Bubble, them: import('../../common/rules').Card }} props
 */
export function ReceivedMessage({ bubble, them: { userId, displayName } }) {
  const styles = useStyles();
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const concern = useMemo(() => concernAbout(bubble.body), [bubble.body]);
  // The list reuses this component for other messages, which must not inherit an unfolding.
  const [isOpen, setIsOpen] = useRecyclingState(false, [bubble.key]);

  const report = (
    <Button
      variant="quiet"
      compact
      icon="flag-outline"
      label={safetyStrings.report}
      spokenLabel={strings.reportMessage}
      onPress={() =>
        navigation.navigate('Report', {
          userId,
          displayName,
          messageId: bubble.id,
          ...(concern === 'abuse' && { reason: 'abuse' }),
        })
      }
    />
  );

  if (concern === 'abuse' && !isOpen) {
    return (
      <View role="article" aria-label={displayName} style={styles.note}>
        <Remark icon="eye-off-outline" text={strings.folded} />
        <View style={styles.actions}>
          <Button variant="quiet" compact label={strings.show} onPress={() => setIsOpen(true)} />
          {report}
        </View>
      </View>
    );
  }

  return (
    <>
      <Balloon bubble={bubble} author={displayName} onPress={() => setIsOpen(!isOpen)} />
      {concern === 'money' ? (
        <View role="note" style={[styles.note, styles.warning]}>
          <Remark icon="shield-outline" text={strings.moneyWarning} />
          <View style={styles.actions}>{report}</View>
        </View>
      ) : (
        isOpen && report
      )}
    </>
  );
}

/** @param {{ icon: import('../../components/basics/Icon').IconName, text: string }} props */
function Remark({ icon, text }) {
  const styles = useStyles();
  return (
    <View style={styles.remark}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="small" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  note: { maxWidth: '82%', borderRadius: radius.lg, backgroundColor: colors.surfaceMuted },
  warning: { marginTop: space.xs },
  remark: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingBottom: 0 },
  words: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
}));
