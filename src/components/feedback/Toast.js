import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '../../common/theme';
import { Appear } from '../basics/Appear';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = /** @type {const} */ ({
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
});

const readingTimeMs = (/** @type {string} */ message) => 3000 + message.length * 50;

/**
 * A passing message under the header, clear of its buttons and of the keyboard. It takes no touch.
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
    <View aria-live="polite" style={[styles.region, { top: insets.top + size.header }]}>
      {toast && (
        <Appear key={toast.id} from={-12} style={styles.toast}>
          <Icon name={ICONS[toast.tone]} size={20} color="onInverse" />
          <Text
            variant="label"
            color="onInverse"
            maxFontSizeMultiplier={1.5}
            style={styles.message}
          >
            {toast.message}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: size.column - space.xxl,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
    // The ring keeps it apart from a selected tab, which has the same colour.
    boxShadow: `0 0 0 2px ${colors.background}, ${shadow.floating}`,
  },
  message: { flexShrink: 1 },
}));
