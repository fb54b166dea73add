import { useNavigation } from '@react-navigation/native';
import { ERRORS } from '../../common/rules';
import { sendGiftStrings as strings } from '../../common/strings/gifts';
import { Avatar } from '../../components/people/Avatar';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/StateViews';
import { toFailure } from '../../utils/network/errors';
import { useAcceptGift } from '../shared/useAcceptGift';

/** @import { Charity, ErrorBody, FullCard } from '../../common/rules' */

/**
 * @typedef {{ kind: 'gone' | 'noCharities' }
 *   | { kind: 'refused', person: FullCard, refusal: ErrorBody }
 *   | { kind: 'fromThem', person: FullCard, giftId: string }
 *   | { kind: 'matched', person: FullCard, matchId: string }} Reason
 */

/**
 * Why no gift can go to this person, so that the member hears it before writing a note.
 * @param {object} known
 * @param {FullCard} [known.person]
 * @param {unknown} known.error from loading them
 * @param {ErrorBody | null} [known.refusal] what the server says that sending would answer
 * @param {Charity[]} [known.charities]
 * @returns {Reason | null}
 */
export function findObstacle({ person, error, refusal, charities }) {
  if (toFailure(error).code === 'not_found') return { kind: 'gone' };
  if (person?.matchId) return { kind: 'matched', person, matchId: person.matchId };
  if (person?.giftFromThemId) return { kind: 'fromThem', person, giftId: person.giftFromThemId };
  if (person && refusal) return { kind: 'refused', person, refusal };
  return charities?.length === 0 ? { kind: 'noCharities' } : null;
}

/** @param {{ obstacle: Reason }} props */
export function Obstacle({ obstacle }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const openChat = (/** @type {string} */ matchId) => navigation.replace('Chat', { matchId });
  const { accept, acceptingId } = useAcceptGift(openChat);
  const goBack = { label: strings.goBack, onPress: navigation.goBack };
  const art = 'person' in obstacle && <Avatar photo={obstacle.person.photos[0]} size={112} />;

  switch (obstacle.kind) {
    case 'gone':
      return (
        <EmptyState
          icon="leaf-outline"
          title={strings.gone}
          message={strings.goneMessage}
          action={goBack}
        />
      );
    case 'noCharities':
      return (
        <EmptyState
          title={strings.noCharities}
          message={strings.noCharitiesMessage}
          action={goBack}
        />
      );
    case 'refused': {
      const needsBadge = obstacle.refusal.code === 'gift_verified_only';
      const verify = {
        label: strings.getVerified,
        onPress: () => navigation.navigate('Verification'),
      };
      return (
        <EmptyState
          art={art}
          {...strings.refusal(obstacle.refusal, obstacle.person.displayName)}
          action={needsBadge ? verify : goBack}
        />
      );
    }
    case 'matched':
      return (
        <EmptyState
          art={art}
          title={ERRORS.already_matched[1]}
          message={strings.matchedMessage}
          action={{ label: strings.openChat, onPress: () => openChat(obstacle.matchId) }}
        />
      );
    case 'fromThem':
      return (
        <EmptyState
          art={art}
          title={strings.fromThem(obstacle.person.displayName)}
          message={ERRORS.gift_from_them[1]}
        >
          <Button
            label={strings.acceptTheirs}
            busy={Boolean(acceptingId)}
            onPress={() => accept(obstacle.giftId)}
          />
          <Button
            variant="quiet"
            label={strings.seeTheirs}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Gifts', params: { box: 'received' } })
            }
          />
        </EmptyState>
      );
  }
}
