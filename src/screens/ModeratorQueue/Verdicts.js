import { View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { makeStyles } from '../../common/theme';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { Button } from '../../components/buttons/Button';
import { KEYS } from '../shared/moderation/keyMap';
import { KeyLegend } from '../shared/moderation/Keys';
import { useLayout } from '../shared/moderation/layout';

/** @typedef {{ key: string, label: string, onPress?: () => void }} Action off without `onPress` */

/**
 * The buttons and keys that decide the item on screen.
 * @param {object} props
 * @param {Action} props.main
 * @param {Action} props.other
 * @param {Action} [props.block]
 * @param {Action} props.skip
 * @param {{ name: string, label: string }[]} props.moreKeys that the item itself takes
 * @param {boolean} props.takesKeys
 */
export function Verdicts({ main, other, block, skip, moreKeys, takesKeys }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const actions = [main, other, ...(block ? [block] : []), skip];
  useShortcuts(Object.fromEntries(actions.map(({ key, onPress }) => [key, onPress])), takesKeys);

  /** @param {Action} action */
  const button = ({ label, onPress }) => ({
    label,
    disabled: !onPress,
    compact: !wide,
    style: styles.button,
    onPress: () => onPress?.(),
  });
  const legend = [
    ...actions.map(({ key, label }) => ({ name: key, label })),
    ...moreKeys,
    { name: KEYS.member, label: moderationStrings.member },
    { name: KEYS.nextTab, label: moderationStrings.nextTab },
    { name: '↑ ↓', label: moderationStrings.scroll },
  ];

  return (
    <View style={styles.verdicts}>
      <View style={[styles.rows, wide && styles.row]}>
        <View style={[styles.row, wide && styles.button]}>
          {block && <Button {...button(block)} variant="danger" />}
          <Button {...button(skip)} variant="quiet" />
        </View>
        <View style={[styles.row, wide && styles.button]}>
          <Button {...button(other)} variant="secondary" />
          <Button {...button(main)} />
        </View>
      </View>
      {wide && <KeyLegend keys={legend} />}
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
