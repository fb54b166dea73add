import { View } from 'react-native';
import { causesStrings } from '../../common/strings/causes';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/basics/Text';
import { toFailure } from '../../utils/network/errors';

/** @import { CharityShare } from '../../common/rules' */

/** @param {{ query: { data?: CharityShare[], error?: unknown, refetch: () => void } }} props */
export function MyShare({ query: { data: shares, error, refetch } }) {
  const styles = useStyles();
  if (!shares && error) {
    return (
      <Banner
        tone="error"
        message={toFailure(error).message}
        action={{ label: commonStrings.retry, onPress: refetch }}
      />
    );
  }

  const total = shares?.reduce((sum, { credits }) => sum + credits, 0) ?? 0;
  return (
    <View style={styles.card}>
      <Text variant="label" color="accent" heading={2}>
        {causesStrings.mine}
      </Text>
      {!shares && <Skeleton height={34} />}
      {shares?.length === 0 && <Text>{causesStrings.mineEmpty}</Text>}
      {shares && total > 0 && (
        <Text variant="title">{causesStrings.mineTotal(total, shares.length)}</Text>
      )}
      {shares?.map(({ charity, credits }) => (
        <View key={charity.id} style={styles.row}>
          <CharityLogo charity={charity} size={40} />
          <View style={styles.words}>
            <Text variant="label" align="left">
              {charity.name}
            </Text>
            <Text variant="small">{commonStrings.credits(credits)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.accentSoft,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
