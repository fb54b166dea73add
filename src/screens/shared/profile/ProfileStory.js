import { StyleSheet, View } from 'react-native';
import { discoverStrings, profileDetailStrings as strings } from '../../../common/strings/discover';
import { sendGiftStrings } from '../../../common/strings/gifts';
import { profileStrings } from '../../../common/strings/profile';
import { radius, space } from '../../../common/theme';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { NameLine } from '../../../components/people/NameLine';
import { NoPortrait } from '../../../components/people/NoPortrait';
import { Photo } from '../../../components/media/Photo';
import { Quote } from '../../../components/basics/Quote';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { webProps } from '../../../components/browser/webProps';
import { useDistanceText } from '../../../components/people/useDistanceText';
import { CauseNoteCards, CausesCard } from './CauseCards';
import { DetailsCard } from './DetailsCard';
import { StoryCard } from './StoryCard';

/** @import * as Rules from '../../../common/rules' */

/**
 * Someone's whole profile, to be read from top to bottom, with photos between the words.
 * @param {object} props
 * @param {Omit<Rules.Card, 'distanceKm' | 'giftPending'> & Partial<Rules.FullCard>} props.card
 * @param {Rules.CauseId[]} [props.viewerCauseIds]
 * @param {(causeId: Rules.CauseId) => void} [props.onQuote] where a gift can answer a cause's line
 */
export function ProfileStory({ card, viewerCauseIds = [], onQuote }) {
  const distanceText = useDistanceText();
  const [first, second, ...others] = card.photos.map(({ url, placeholder }, index) => (
    <Photo
      key={index}
      url={url}
      placeholder={placeholder}
      label={discoverStrings.card.photo(index + 1, card.photos.length)}
      style={styles.picture}
    />
  ));

  return (
    // It may have no controls, so it takes the focus itself to let the keyboard scroll it.
    <View role="article" {...webProps({ tabIndex: 0 })} style={styles.story}>
      {first ?? <NoPortrait style={styles.picture} />}
      <View style={styles.who}>
        <NameLine card={card} />
        <ChipRow>
          {card.distanceKm !== undefined && (
            <Chip icon="location-outline" label={distanceText(card.distanceKm)} />
          )}
          {Boolean(card.city) && <Chip icon="home-outline" label={card.city} />}
          {card.gender in profileStrings.genders && (
            <Chip icon="person-outline" label={profileStrings.genders[card.gender]} />
          )}
          {card.usuallyReplies && (
            <Chip
              tone="success"
              icon="chatbubble-ellipses"
              label={sendGiftStrings.usuallyReplies}
            />
          )}
          {card.giftPending && (
            <Chip tone="accent" icon="gift" label={discoverStrings.card.giftWaiting} />
          )}
        </ChipRow>
      </View>
      <DetailsCard details={card} />
      <CauseNoteCards card={card} viewerCauseIds={viewerCauseIds} onQuote={onQuote} />
      {second}
      {Boolean(card.bio) && (
        <StoryCard title={strings.about}>
          <Quote>{card.bio}</Quote>
        </StoryCard>
      )}
      <CausesCard card={card} viewerCauseIds={viewerCauseIds} />
      {card.videoUrl && (
        <StoryCard title={strings.video}>
          <VideoPlayer
            url={card.videoUrl}
            label={discoverStrings.card.video(card.displayName)}
            style={styles.video}
          />
        </StoryCard>
      )}
      {others}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 4 / 5, borderRadius: radius.xl },
  video: { width: '100%', aspectRatio: 4 / 5 },
  story: { gap: space.lg, borderRadius: radius.xl },
  who: { gap: space.md },
});
