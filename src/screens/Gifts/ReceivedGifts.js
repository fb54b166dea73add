import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { radius, space } from '../../common/theme';
import { PagedList } from '../../components/lists/PagedList';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useGetGiftsInfiniteQuery } from '../../redux/gifts/giftsApi';
import { SafetyMenu } from '../shared/SafetyMenu';
import { useAcceptGift } from '../shared/useAcceptGift';
import { DeclineDialog } from './DeclineDialog';
import { ReceivedGift } from './ReceivedGift';

/** @import { Card, Gift } from '../../common/rules' */

/** @param {{ empty: import('react').ReactElement }} props */
export function ReceivedGifts({ empty }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const gifts = useGetGiftsInfiniteQuery('received');
  const { accept, acceptingId } = useAcceptGift((matchId) =>
    navigation.navigate('Chat', { matchId }),
  );
  // The list reuses its rows, so what is open over one of them is kept here.
  const [menuFor, setMenuFor] = useState(/** @type {Card | null} */ (null));
  const [declining, setDeclining] = useState(
    /** @type {{ gift: Gift, sender: Card } | null} */ (null),
  );

  return (
    <>
      <PagedList
        query={gifts}
        keyExtractor={(gift) => gift.id}
        renderItem={({ item: { profile: sender, ...gift } }) =>
          sender && (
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
          )
        }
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
      {declining && <DeclineDialog {...declining} onClose={() => setDeclining(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
