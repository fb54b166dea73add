import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../common/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useErrorInView } from '../layout/errorScroll';
import { useAnnouncement } from './useAnnouncement';

const TONES = /** @type {const} */ ({
  info: { ground: 'surfaceMuted', ink: 'text', icon: 'information-circle-outline' },
  accent: { ground: 'accentSoft', ink: 'accent', icon: 'sparkles-outline' },
  success: { ground: 'successSoft', ink: 'success', icon: 'checkmark-circle-outline' },
  error: { ground: 'dangerSoft', ink: 'danger', icon: 'alert-circle-outline' },
});

/**
 * A message that stays in the page. With no message it shows nothing.
 * @param {object} props
 * @param {string | undefined} props.message
 * @param {keyof typeof TONES} [props.tone]
 * @param {import('../basics/Icon').IconName} [props.icon]
 * @param {{ label: string, onPress: () => void }} [props.action] what to do about it
 * @param {import('react').ReactNode} [props.children] anything else, under the message
 */
export function Banner({ message, tone = 'info', icon, action, children }) {
  const { colors } = useTheme();
  const { ground, ink, icon: toneIcon } = TONES[tone];
  const error = tone === 'error' ? message : undefined;
  const banner = useErrorInView(error);
  useAnnouncement(error);
  if (!message) return null;
  return (
    <View ref={banner} style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon name={icon ?? toneIcon} size={20} color={ink} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" compact {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderRadius: radius.md },
  row: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
