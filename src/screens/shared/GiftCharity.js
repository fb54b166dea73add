import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { giftWayStrings } from '../../common/strings/giftWay';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { CharityChip } from '../../components/gifts/CharityChip';

/**
 * What a gift counts toward, with the way to that charity's page and, once it is answered, to the
 * gift's own.
 * @param {{ gift: import('../../common/rules').Gift, centered?: boolean }} props
 */
export function GiftCharity({ gift: { id, charity, pledge, status }, centered }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  return (
    <View style={[styles.charity, centered && styles.centered]}>
      <Text variant="caption" color="textMuted">
        {giftsStrings.countsToward(pledge, status === 'sent')}
      </Text>
      <View style={styles.chip}>
        <CharityChip
          charity={charity}
          onPress={() => navigation.navigate('Charity', { charityId: charity.id })}
        />
      </View>
      {pledge && status !== 'sent' && (
        <Button
          variant="quiet"
          compact
          label={giftWayStrings.follow}
          onPress={() => navigation.navigate('GiftWay', { giftId: id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  charity: { gap: space.xs },
  centered: { alignItems: 'center', alignSelf: 'stretch' },
  chip: { maxWidth: '100%' },
});
