import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { radius, space } from '../../common/theme';
import { PagedList } from '../../components/lists/PagedList';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useGetGiftsInfiniteQuery } from '../../redux/gifts/giftsApi';
import { itemsOf } from '../../redux/paging';
import { SafetyMenu } from '../shared/SafetyMenu';
import { useAcceptGift } from '../shared/useAcceptGift';
import { Answers } from './Answers';
import { CompactGift } from './CompactGift';
import { DeclineSheet } from './DeclineSheet';
import { ReceivedGift } from './ReceivedGift';
import { useOpenGifts } from './useOpenGifts';

/** @import { Card, Gift, ListedGift } from '../../common/rules' */

/** @param {{ empty: import('react').ReactElement }} props */
export function ReceivedGifts({ empty }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const gifts = useGetGiftsInfiniteQuery('received');
  const { isOpen, open } = useOpenGifts(itemsOf(gifts.currentData).map(({ id }) => id));
  const { accept, acceptingId } = useAcceptGift((matchId) =>
    navigation.navigate('Chat', { matchId }),
  );
  // The list reuses its rows, so what is open over one of them is kept here.
  const [menuFor, setMenuFor] = useState(/** @type {Card | null} */ (null));
  const [declining, setDeclining] = useState(
    /** @type {{ gift: Gift, sender: Card } | null} */ (null),
  );

  /** @param {ListedGift} gift */
  function renderGift(gift) {
    const sender = gift.profile;
    if (!sender) return null;
    const isWhole = isOpen(gift.id);
    const answers = (
      <Answers
        name={sender.displayName}
        compact={!isWhole}
        accepting={acceptingId === gift.id}
        onAccept={() => accept(gift.id)}
        onDecline={() => setDeclining({ gift, sender })}
      />
    );
    return (
      <View style={styles.item}>
        {isWhole ? (
          <ReceivedGift
            gift={gift}
            sender={sender}
            answers={answers}
            onOpen={() => navigation.navigate('ProfileDetail', { userId: sender.userId })}
            onMore={() => setMenuFor(sender)}
          />
        ) : (
          <CompactGift gift={gift} answers={answers} onExpand={() => open(gift.id)} />
        )}
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={gifts}
        keyExtractor={(gift) => gift.id}
        renderItem={({ item }) => renderGift(item)}
        loading={
          <View
            accessible
            role="progressbar"
            aria-label={commonStrings.loading}
            style={styles.item}
          >
            <Skeleton height={360} round={radius.xl} />
          </View>
        }
        empty={empty}
      />
      {menuFor && <SafetyMenu visible person={menuFor} onClose={() => setMenuFor(null)} />}
      {declining && <DeclineSheet {...declining} onClose={() => setDeclining(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
