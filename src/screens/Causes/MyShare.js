import { View } from 'react-native';
import { formatSum } from '../../common/rules';
import { causesStrings } from '../../common/strings/causes';
import { commonStrings } from '../../common/strings/common';
import { makeStyles } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import { CharityLogo } from '../../components/gifts/CharityLogo';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { toFailure } from '../../utils/network/errors';

/** @import { CharityShare } from '../../common/rules' */

/**
 * What the gifts that a member sent, or received, have done.
 * @param {object} props
 * @param {'sent' | 'received'} props.box
 * @param {{ data?: CharityShare[], error?: unknown, refetch: () => void }} props.query
 * @param {(charityId: string) => void} props.onOpen
 */
export function MyShare({ box, query: { data: shares, error, refetch }, onOpen }) {
  const styles = useStyles();
  if (!shares && error) {
    const retry = { label: commonStrings.retry, onPress: refetch };
    return <Banner tone="error" message={toFailure(error).message} action={retry} />;
  }
  if (box === 'received' && !shares?.length) return null;

  const credits = shares?.reduce((sum, share) => sum + share.credits, 0) ?? 0;
  const money = formatSum(shares?.flatMap(({ raised }) => raised) ?? []);
  const total = causesStrings.mineTotal(credits, shares?.length ?? 0);
  return (
    <View style={[styles.card, styles[box]]}>
      <View>
        <Text variant="label" color="accent" heading={2}>
          {causesStrings.shareTitles[box][money ? 'money' : 'credits']}
        </Text>
        {credits > 0 && <Text variant={money ? 'display' : 'title'}>{money || total}</Text>}
        {Boolean(money) && <Text variant="small">{`${total}. ${causesStrings.answeredOnly}`}</Text>}
      </View>
      {!shares && <Skeleton height={34} />}
      {shares?.length === 0 && <Text>{causesStrings.mineEmpty}</Text>}
      {shares?.map((share) => (
        <Share key={share.charity.id} share={share} onPress={() => onOpen(share.charity.id)} />
      ))}
    </View>
  );
}

/** @param {{ share: CharityShare, onPress: () => void }} props */
function Share({ share: { charity, credits, giftCount, raised }, onPress }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const details = [formatSum(raised), causesStrings.shareDetail(credits, giftCount)];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isCramped && <CharityLogo charity={charity} size={44} />}
      <View style={styles.words}>
        <Text variant="label" align="left">
          {charity.name}
        </Text>
        <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { gap: space.md, padding: space.xl, borderRadius: radius.xl },
  sent: { backgroundColor: colors.accentSoft },
  received: { backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.md },
  words: { flex: 1 },
}));
