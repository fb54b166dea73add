import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { discoverStrings as strings } from '../../common/strings/discover';
import { navigationStrings } from '../../common/strings/navigation';
import { CreditsPill } from '../../components/gifts/CreditsPill';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/overlays/Sheet';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { deckApi } from '../../redux/discover/deckApi';
import { selectCard } from '../../redux/discover/deckSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectBalance, selectMe, selectProfile } from '../../redux/me/slice';
import { ConsentBanner } from './ConsentBanner';
import { Deck } from './Deck';
import { FilterSheet } from './FilterSheet';
import { NoCards } from './NoCards';
import { PausedBanner } from './PausedBanner';

/** How much of the window's height a playing video takes. */
const VIDEO_SHARE = 0.65;

/** @param {import('../../common/routes').TabProps<'Discover'>} props */
export function DiscoverScreen({ navigation }) {
  const profile = useAppSelector(selectProfile);
  const { height } = useWindowDimensions();
  const balance = useAppSelector(selectBalance);
  const needsConsent = useAppSelector((state) => selectMe(state)?.needsConsent === true);
  const [askingConsent, setAskingConsent] = useState(false);
  const [filtering, setFiltering] = useState(false);
  const [playingId, setPlayingId] = useState('');
  // Read from the deck, so that the video closes if its member goes.
  const playing = useAppSelector((state) => selectCard(state, playingId));
  deckApi.endpoints.getDeck.useQuerySubscription();
  if (!profile) return null;

  const openFilters = () => setFiltering(true);
  const actions = (
    <>
      <CreditsPill credits={balance} onPress={() => navigation.navigate('Store')} />
      <IconButton icon="options-outline" label={strings.filters.title} onPress={openFilters} />
    </>
  );

  return (
    <Screen
      title={navigationStrings.titles.Discover}
      actions={actions}
      scroll={false}
      padded={false}
    >
      {profile.paused && <PausedBanner />}
      {needsConsent && <ConsentBanner asking={askingConsent} onAskingChange={setAskingConsent} />}
      <Deck
        viewerCauseIds={profile.causeIds}
        covered={filtering || (needsConsent && askingConsent) || Boolean(playing?.videoUrl)}
        onPlay={setPlayingId}
        whenEmpty={<NoCards filters={profile} onChangeFilters={openFilters} />}
      />
      {filtering && <FilterSheet saved={profile} onClose={() => setFiltering(false)} />}
      {playing?.videoUrl && (
        <Sheet
          visible
          title={strings.card.video(playing.displayName)}
          onClose={() => setPlayingId('')}
        >
          <VideoPlayer
            url={playing.videoUrl}
            label={strings.card.video(playing.displayName)}
            autoPlay
            style={{ height: height * VIDEO_SHARE }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
