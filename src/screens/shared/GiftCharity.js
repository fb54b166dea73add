import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { space } from '../../common/theme';
import { CharityChip } from '../../components/gifts/CharityChip';
import { Text } from '../../components/basics/Text';

/**
 * What a gift counts toward. The chip opens Causes at that charity.
 * @param {{ charity: import('../../common/rules').CharitySummary, centered?: boolean }} props
 */
export function GiftCharity({ charity, centered }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  return (
    <View style={[styles.charity, centered && styles.centered]}>
      <Text variant="caption" color="textMuted">
        {giftsStrings.countsToward}
      </Text>
      <View style={styles.chip}>
        <CharityChip
          charity={charity}
          onPress={() => navigation.navigate('Causes', { charityId: charity.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  charity: { gap: space.xs },
  centered: { alignItems: 'center', alignSelf: 'stretch' },
  chip: { maxWidth: '100%' },
});
