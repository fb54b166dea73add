import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { causesStrings } from '../../common/strings/causes';
import { radius, space } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Touchable } from '../../components/buttons/Touchable';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { Card } from '../../components/layout/Card';

/** @import { Charity, CharityShare } from '../../common/rules' */

/** @param {{ charity: Charity, share?: CharityShare, onPress: () => void }} props */
export function CharityCard({ charity, share, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card>
        <View style={styles.identity}>
          <CharityLogo charity={charity} size={48} />
          <View style={styles.words}>
            <Text variant="bodyStrong" align="left">
              {charity.name}
            </Text>
            <Text variant="small" color="textMuted">
              {causeName(charity.cause)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        <Text variant="small">{charity.description}</Text>
        <ChipRow>
          <Chip
            tone={charity.tally ? 'credit' : 'neutral'}
            icon={charity.tally ? 'sparkles' : 'gift-outline'}
            label={causesStrings.tally(charity.tally)}
          />
          {share && (
            <Chip
              tone="accent"
              icon="heart"
              label={causesStrings.share(share.credits, share.giftCount)}
            />
          )}
        </ChipRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
