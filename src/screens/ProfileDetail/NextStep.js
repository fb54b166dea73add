import { useNavigation } from '@react-navigation/native';
import { profileDetailStrings as strings } from '../../common/strings/discover';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/basics/Text';
import { decide } from '../../redux/discover/decide';
import { useAppDispatch } from '../../redux/hooks';
import { DecisionBar } from '../shared/DecisionBar';
import { useAcceptGift } from '../shared/useAcceptGift';

/** @import { Card, FullCard } from '../../common/rules' */

/**
 * What can be done about this person: chat with a match, accept their gift, or else decide.
 * @param {{ card: Card & Partial<FullCard> }} props
 */
export function NextStep({ card: { userId, displayName, matchId, giftFromThemId } }) {
  const dispatch = useAppDispatch();
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { accept, acceptingId } = useAcceptGift((id) =>
    navigation.replace('Chat', { matchId: id }),
  );

  if (matchId) {
    return (
      <Button
        icon="chatbubble"
        label={strings.openChat}
        onPress={() => navigation.popTo('Chat', { matchId })}
      />
    );
  }
  if (giftFromThemId) {
    return (
      <>
        <Text variant="small" color="textMuted" align="center">
          {strings.giftFrom(displayName)}
        </Text>
        <Button
          icon="gift"
          label={strings.acceptGift}
          busy={Boolean(acceptingId)}
          onPress={() => accept(giftFromThemId)}
        />
      </>
    );
  }
  return (
    <DecisionBar
      name={displayName}
      onGift={() => navigation.navigate('SendGift', { userId })}
      onSwipe={(action) => {
        // The buttons can still be pressed during the closing animation.
        if (!navigation.isFocused()) return;
        dispatch(decide({ userId, displayName }, action));
        navigation.goBack();
      }}
    />
  );
}
