import { useRef } from 'react';
import { View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { makeStyles } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { KEYS } from './keyMap';
import { KeyLegend } from './Keys';
import { useLayout } from './layout';

const DOUBLE_TAP_MS = 300;

const LEGEND = /** @type {const} */ ([
  'approve',
  'reject',
  'block',
  'skip',
  'play',
  'nextQueue',
]).map((action) => ({ name: KEYS[action], label: moderationStrings[action] }));

/**
 * The buttons and keys that decide the item on screen. One without a handler is switched off.
 * @param {object} props
 * @param {Partial<Record<'approve' | 'reject' | 'block' | 'skip', () => void>>} props.on
 * @param {number} props.removals how many parts of the profile are marked
 * @param {boolean} props.takesKeys
 */
export function Verdicts({ on, removals, takesKeys }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const lastTapAt = useRef(0);
  useShortcuts(
    {
      [KEYS.approve]: on.approve,
      [KEYS.reject]: on.reject,
      [KEYS.block]: on.block,
      [KEYS.skip]: on.skip,
    },
    takesKeys,
  );

  /** The second half of a double tap would approve the next item unseen. */
  function approveOnce() {
    if (Date.now() - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = Date.now();
    on.approve?.();
  }

  /** @param {keyof typeof on} action */
  const button = (action) => ({
    label: moderationStrings[action],
    disabled: !on[action],
    compact: !wide,
    style: styles.button,
    onPress: () => on[action]?.(),
  });

  return (
    <View style={styles.verdicts}>
      <View style={[styles.rows, wide && styles.row]}>
        <View style={[styles.row, wide && styles.button]}>
          <Button {...button('block')} variant="danger" />
          <Button {...button('skip')} variant="quiet" />
        </View>
        <View style={[styles.row, wide && styles.button]}>
          <Button {...button('reject')} variant="secondary" />
          <Button
            {...button('approve')}
            {...(removals > 0 && { label: moderationStrings.approveAndRemove(removals) })}
            onPress={approveOnce}
          />
        </View>
      </View>
      {wide && <KeyLegend keys={[...LEGEND, { name: '↑ ↓', label: moderationStrings.scroll }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  verdicts: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rows: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
}));
