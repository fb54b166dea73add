import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { causesStrings } from '../../common/strings/causes';
import { charityStrings } from '../../common/strings/charity';
import { space } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useOpenLink } from '../shared/useOpenLink';

/** @param {{ charity: import('../../common/rules').Charity }} props */
export function About({ charity }) {
  const { website, registrationNumber, tally } = charity;
  const openLink = useOpenLink();
  return (
    <>
      <View style={styles.identity}>
        <CharityLogo charity={charity} size={72} />
        <View style={styles.words}>
          <Text variant="title" heading={2} align="left">
            {charity.name}
          </Text>
        </View>
      </View>
      <Text>{charity.description}</Text>
      <ChipRow>
        <Chip label={causeName(charity.cause)} />
        <Chip
          tone={tally ? 'credit' : 'neutral'}
          icon={tally ? 'sparkles' : 'gift-outline'}
          label={causesStrings.tally(tally)}
        />
        {!charity.active && <Chip label={causesStrings.inactive} />}
      </ChipRow>
      {Boolean(website || registrationNumber) && (
        <Card padded={false}>
          {website && (
            <ListRow
              role="link"
              icon="globe-outline"
              title={website.replace(/^https?:\/\/|\/$/g, '')}
              subtitle={charityStrings.website}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => openLink(website)}
            />
          )}
          {registrationNumber && (
            <ListRow
              icon="ribbon-outline"
              title={registrationNumber}
              subtitle={charityStrings.registration}
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
