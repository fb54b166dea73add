import { StyleSheet, View } from 'react-native';
import { space } from '../../common/theme';
import { Text } from '../basics/Text';
import { useIsCramped } from '../layout/useIsCramped';
import { VerifiedBadge } from './VerifiedBadge';

const LONG_NAME = 14;

/**
 * Someone's name, age and badge. A long name is set smaller and wraps; the age stays whole.
 * @param {object} props
 * @param {Pick<import('../../common/rules').Card, 'displayName' | 'age' | 'verified'>} props.card
 * @param {boolean} [props.onPhoto]
 */
export function NameLine({ card, onPhoto }) {
  const isCramped = useIsCramped();
  const color = onPhoto ? 'onPhoto' : 'text';
  const variant = isCramped || card.displayName.length > LONG_NAME ? 'heading' : 'display';
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        color={color}
        heading={2}
        align="left"
        numberOfLines={onPhoto ? 2 : undefined}
        style={styles.name}
      >
        {card.displayName}
      </Text>
      <Text variant={variant} color={color} style={styles.age}>
        {card.age}
      </Text>
      {card.verified && <VerifiedBadge size={22} onPhoto={onPhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, minWidth: 0 },
  age: { flexShrink: 0, opacity: 0.8 },
});
