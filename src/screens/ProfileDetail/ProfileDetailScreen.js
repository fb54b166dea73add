import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { profileDetailStrings as strings } from '../../common/strings/discover';
import { safetyStrings } from '../../common/strings/safety';
import { radius, space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { Skeleton } from '../../components/feedback/Skeleton';
import { EmptyState, ErrorState } from '../../components/feedback/StateViews';
import { selectCard } from '../../redux/discover/deckSlice';
import { useGetProfileQuery } from '../../redux/discover/fullCardApi';
import { useRecheckOptions } from '../../redux/discover/recheck';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { isTemporary } from '../../utils/network/errors';
import { ProfileStory } from '../shared/profile/ProfileStory';
import { SafetyMenu } from '../shared/SafetyMenu';
import { NextStep } from './NextStep';

/** @param {import('../../common/routes').ScreenProps<'ProfileDetail'>} props */
export function ProfileDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const { data, error, refetch } = useGetProfileQuery(userId, useRecheckOptions());
  // Kept from the first render, because a like takes it from the deck before this screen has closed.
  const [deckCard] = useState(useAppSelector((state) => selectCard(state, userId)));
  const [menuOpen, setMenuOpen] = useState(false);
  const viewerCauseIds = useAppSelector(selectProfile)?.causeIds;
  const card = data ?? deckCard;

  if (error && !isTemporary(error)) {
    const { title, message, action } = strings.gone;
    return (
      <Screen>
        <EmptyState
          icon="leaf-outline"
          title={title}
          message={message}
          action={{ label: action, onPress: navigation.goBack }}
        >
          <Button
            variant="quiet"
            label={safetyStrings.report}
            onPress={() => navigation.replace('Report', { userId, displayName: card?.displayName })}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!card) {
    return (
      <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <StorySkeleton />}</Screen>
    );
  }
  const canSendGift = !card.giftPending && !data?.matchId && !data?.giftFromThemId;
  return (
    <Screen
      title={card.displayName}
      actions={
        <IconButton icon="flag-outline" label={strings.safety} onPress={() => setMenuOpen(true)} />
      }
      footer={<NextStep card={card} />}
    >
      <ProfileStory
        card={card}
        viewerCauseIds={viewerCauseIds}
        onQuote={
          canSendGift ? (quote) => navigation.navigate('SendGift', { userId, quote }) : undefined
        }
      />
      <SafetyMenu
        person={card}
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
        // The screen underneath may be the chat that the block has just closed.
        onBlocked={navigation.popToTop}
      />
    </Screen>
  );
}

function StorySkeleton() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.skeleton}>
      <Skeleton height={380} round={radius.xl} />
      <Skeleton width="50%" height={32} />
      <Skeleton width="75%" />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: space.lg } });
