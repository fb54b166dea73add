import { StyleSheet, View } from 'react-native';
import { discoverStrings as strings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/basics/Text';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { selectIsOnline } from '../../redux/connection/slice';
import { selectLikesRenewAt } from '../../redux/discover/likeLimitSlice';
import { useAppSelector } from '../../redux/hooks';
import { formatTime } from '../../utils/format';

const ROUND = 58;

/**
 * Pass, Gift and Like. A swipe can wait for a connection; a gift spends credits, so it cannot.
 * @param {object} props
 * @param {string} props.name
 * @param {(action: import('../../redux/discover/swipesSlice').SwipeAction) => void} props.onSwipe
 * @param {() => void} props.onGift
 */
export function DecisionBar({ name, onSwipe, onGift }) {
  const isCramped = useIsCramped();
  const online = useAppSelector(selectIsOnline);
  const likesRenewAt = useAppSelector(selectLikesRenewAt);
  const likeLimit = likesRenewAt !== null && strings.likeLimit(formatTime(new Date(likesRenewAt)));
  const caption = likeLimit || (!online && strings.giftsNeedConnection);
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        <IconButton
          icon="close"
          variant="raised"
          size={ROUND}
          label={strings.pass(name)}
          onPress={() => onSwipe('pass')}
        />
        <Button
          icon={isCramped ? undefined : 'gift'}
          label={strings.gift}
          spokenLabel={strings.giftTo(name)}
          disabled={!online}
          onPress={onGift}
          compact={isCramped}
          style={styles.gift}
        />
        <IconButton
          icon="heart"
          variant="raised"
          color="accent"
          size={ROUND}
          label={strings.like(name)}
          disabled={Boolean(likeLimit)}
          onPress={() => onSwipe('like')}
        />
      </View>
      {caption && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  gift: { flex: 1, maxWidth: 220, minHeight: ROUND, paddingHorizontal: space.md },
});
