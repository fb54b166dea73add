import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { radius, space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { PagedList } from '../../components/lists/PagedList';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useGetGiftsInfiniteQuery } from '../../redux/gifts/giftsApi';
import { itemsOf } from '../../redux/paging';
import { SafetyMenu } from '../shared/SafetyMenu';
import { useAcceptGift } from '../shared/useAcceptGift';
import { DeclineSheet } from './DeclineSheet';
import { GiftRow } from './GiftRow';
import { ReceivedGift } from './ReceivedGift';
import { timeLeft } from './timeLeft';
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
    if (!isOpen(gift.id)) {
      return (
        <GiftRow gift={gift} icon="chevron-down" onPress={() => open(gift.id)}>
          {gift.note && (
            <Text variant="small" align="left" numberOfLines={2}>
              {gift.note}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {timeLeft(gift)}
          </Text>
        </GiftRow>
      );
    }
    return (
      <View style={styles.item}>
        <ReceivedGift
          gift={gift}
          sender={sender}
          accepting={acceptingId === gift.id}
          onOpen={() => navigation.navigate('ProfileDetail', { userId: sender.userId })}
          onMore={() => setMenuFor(sender)}
          onAccept={() => accept(gift.id)}
          onDecline={() => setDeclining({ gift, sender })}
        />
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
