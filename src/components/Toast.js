import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../common/theme';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = /** @type {const} */ ({
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
});

const readingTimeMs = (/** @type {string} */ message) => 3000 + message.length * 50;

/**
 * A passing message at the top, where no keyboard hides it. It never takes a touch.
 * @param {object} props
 * @param {{ id: string, message: string, tone: keyof typeof ICONS } | null} props.toast
 * @param {() => void} props.onDone
 */
export function Toast({ toast, onDone }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(onDone, readingTimeMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  // The live region stays mounted, because screen readers only report changes within one.
  return (
    <View aria-live="polite" style={[styles.region, { top: insets.top + space.sm }]}>
      {toast && (
        <Appear key={toast.id} from={-24} style={styles.toast}>
          <Icon name={ICONS[toast.tone]} size={20} color="onInverse" />
          <Text variant="label" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column - space.xxl,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: shadow.floating,
  },
  message: { flex: 1 },
}));
