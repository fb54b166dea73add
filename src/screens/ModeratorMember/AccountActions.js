import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { moderationStrings } from '../../common/strings/moderation';
import { space } from '../../common/theme';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { Button } from '../../components/buttons/Button';
import { KeyLegend } from '../shared/moderation/Keys';
import { useLayout } from '../shared/moderation/layout';

const ACTIONS = /** @type {const} */ ([
  { kind: 'block', key: 'b', variant: 'danger' },
  { kind: 'suspend', key: 's', variant: 'secondary' },
  { kind: 'warn', key: 'w', variant: 'secondary' },
  { kind: 'unblock', key: 'l', variant: 'primary' },
]);

/**
 * What can be done to an account in its present state.
 * @param {object} props
 * @param {import('../../common/rules').MemberPage} props.page
 * @param {boolean} props.takesKeys
 * @param {(step: import('./StepSheet').Step) => void} props.onStep
 * @param {() => void} props.onBack
 */
export function AccountActions({ page, takesKeys, onStep, onBack }) {
  const { wide } = useLayout();
  const inForce = page.sanctions.map(({ kind }) => kind);
  const isBlocked = inForce.includes('block');
  const isPossible = {
    block: !isBlocked,
    suspend: !isBlocked,
    warn: page.status === 'active',
    unblock: isBlocked || inForce.includes('suspension'),
  };
  const actions = ACTIONS.filter(({ kind }) => isPossible[kind]).map((action) => ({
    ...action,
    label: moderationStrings.steps[action.kind].label,
    onPress: () => onStep({ kind: action.kind }),
  }));
  useShortcuts(
    { ...Object.fromEntries(actions.map(({ key, onPress }) => [key, onPress])), m: onBack },
    takesKeys,
  );

  const keys = actions.map(({ key, label }) => ({ name: key, label }));
  return (
    <>
      <View style={styles.row}>
        {actions.map(({ kind, label, variant, onPress }) => (
          <Button
            key={kind}
            label={label}
            variant={variant}
            compact={!wide}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
      {wide && <KeyLegend keys={[...keys, { name: 'm', label: commonStrings.back }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
