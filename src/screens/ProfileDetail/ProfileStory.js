import { StyleSheet, View } from 'react-native';
import { discoverStrings, profileDetailStrings as strings } from '../../common/strings/discover';
import { sendGiftStrings } from '../../common/strings/gifts';
import { profileStrings } from '../../common/strings/profile';
import { radius, space } from '../../common/theme';
import { Card } from '../../components/layout/Card';
import { CauseChips } from '../../components/people/CauseChips';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { NameLine } from '../../components/people/NameLine';
import { NoPortrait } from '../../components/people/NoPortrait';
import { Photo } from '../../components/media/Photo';
import { Quote } from '../../components/basics/Quote';
import { Text } from '../../components/basics/Text';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { webProps } from '../../components/browser/webProps';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { formatDistance } from '../../utils/format';

/** @import * as Rules from '../../common/rules' */

/** @param {{ title: string, children: import('react').ReactNode }} props */
function Section({ title, children }) {
  return (
    <Card>
      <Text variant="label" color="textMuted" heading={3}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

/**
 * Someone's whole profile, to be read from top to bottom, with photos between the words.
 * @param {{ card: Rules.Card & Partial<Rules.FullCard> }} props
 */
export function ProfileStory({ card }) {
  const viewerCauseIds = useAppSelector(selectProfile)?.causeIds ?? [];
  const sharedCount = card.causeIds.filter((id) => viewerCauseIds.includes(id)).length;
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
    // It has no controls, so it takes the focus itself to let the keyboard scroll it.
    <View role="article" {...webProps({ tabIndex: 0 })} style={styles.story}>
      {first ?? <NoPortrait style={styles.picture} />}
      <View style={styles.who}>
        <NameLine card={card} />
        <ChipRow>
          <Chip icon="location-outline" label={formatDistance(card.distanceKm)} />
          {Boolean(card.city) && <Chip icon="home-outline" label={card.city} />}
          <Chip icon="person-outline" label={profileStrings.genders[card.gender]} />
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
      {Boolean(card.bio) && (
        <Section title={strings.about}>
          <Quote>{card.bio}</Quote>
        </Section>
      )}
      <Section title={strings.causes}>
        {sharedCount > 0 && <Text variant="heading">{strings.sharedCauses(sharedCount)}</Text>}
        <CauseChips causeIds={card.causeIds} viewerCauseIds={viewerCauseIds} />
      </Section>
      {second}
      {card.videoUrl && (
        <Section title={strings.video}>
          <VideoPlayer
            url={card.videoUrl}
            label={discoverStrings.card.video(card.displayName)}
            style={styles.video}
          />
        </Section>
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
