import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { sendGiftStrings } from '../../common/strings/gifts';
import { space } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';

/** @import { CauseId, FullCard } from '../../common/rules' */

/**
 * The recipient's cause lines, of which the gift can quote one.
 * @param {object} props
 * @param {FullCard} props.person
 * @param {CauseId | undefined} props.value
 * @param {boolean} props.disabled
 * @param {(causeId: CauseId | undefined) => void} props.onChange
 */
export function QuotePicker({ person: { causeIds, causeNotes }, value, disabled, onChange }) {
  const lines = causeIds.flatMap((causeId) => {
    const text = causeNotes?.[causeId];
    return text ? [{ causeId, text }] : [];
  });
  if (!lines.length) return null;
  return (
    <View style={styles.picker}>
      <Text variant="label">{sendGiftStrings.quote}</Text>
      <Card padded={false} role="group" aria-label={sendGiftStrings.quote}>
        {lines.map(({ causeId, text }) => {
          const chosen = causeId === value;
          return (
            <ListRow
              key={causeId}
              role="checkbox"
              aria-checked={chosen}
              disabled={disabled}
              title={text}
              subtitle={causeName(causeId)}
              trailing={
                <Icon
                  name={chosen ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={chosen ? 'accent' : 'borderStrong'}
                />
              }
              onPress={() => onChange(chosen ? undefined : causeId)}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
