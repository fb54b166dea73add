import { View } from 'react-native';
import { causeName } from '../../common/rules';
import { causesStrings } from '../../common/strings/causes';
import { makeStyles } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Text } from '../../components/basics/Text';

/** @import { Charity, CharityShare } from '../../common/rules' */

/** @param {{ charity: Charity, share?: CharityShare, featured?: boolean }} props */
export function CharityCard({ charity, share, featured }) {
  const styles = useStyles();
  return (
    <Card style={featured && styles.featured}>
      <View style={styles.identity}>
        <CharityLogo charity={charity} size={featured ? 64 : 48} />
        <View style={styles.words}>
          <Text
            variant={featured ? 'heading' : 'bodyStrong'}
            heading={featured ? 2 : 3}
            align="left"
          >
            {charity.name}
          </Text>
          <Text variant="small" color="textMuted">
            {causeName(charity.cause)}
          </Text>
        </View>
      </View>
      <Text variant={featured ? 'body' : 'small'}>{charity.description}</Text>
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
        {!charity.active && <Chip label={causesStrings.inactive} />}
      </ChipRow>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, shadow, space }) => ({
  featured: { borderColor: colors.accent, boxShadow: shadow.card },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
