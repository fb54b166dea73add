import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../common/theme';
import { CheckboxMark } from './CheckboxMark';
import { Decoration } from '../basics/Decoration';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export function Checkbox({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Decoration>
        <CheckboxMark checked={value} />
      </Decoration>
      <View style={styles.words}>
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
});
