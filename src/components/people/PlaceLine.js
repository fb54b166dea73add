import { StyleSheet, View } from 'react-native';
import { space } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useDistanceText } from './useDistanceText';

/** @param {{ city: string, distanceKm?: number }} props where someone is, over their photo */
export function PlaceLine({ city, distanceKm }) {
  const distanceText = useDistanceText();
  const parts = [distanceKm !== undefined && distanceText(distanceKm), city];
  return (
    <View style={styles.line}>
      <Icon name="location" size={15} color="onPhoto" />
      <Text variant="label" color="onPhoto" numberOfLines={1} style={styles.words}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
