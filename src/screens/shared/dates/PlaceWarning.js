import { useNavigation } from '@react-navigation/native';
import { concernAbout } from '../../../common/rules';
import { chatStrings } from '../../../common/strings/chat';
import { dateStrings as strings } from '../../../common/strings/dates';
import { Banner } from '../../../components/feedback/Banner';

/** @import { DatePlan, Match } from '../../../common/rules' */

/**
 * A place that the other person wrote is checked as their messages are.
 * @param {DatePlan} plan
 * @param {Match} match
 */
export const concernAboutPlace = ({ place, proposedBy }, { profile }) =>
  proposedBy === profile.userId ? concernAbout(place) : null;

/** @param {{ concern: 'abuse' | 'money', match: Match, onLeave?: () => void }} props */
export function PlaceWarning({ concern, match, onLeave }) {
  /** @type {import('../../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { userId, displayName } = match.profile;

  function report() {
    onLeave?.();
    navigation.navigate('Report', {
      userId,
      displayName,
      ...(concern === 'abuse' && { reason: 'abuse' }),
    });
  }

  return (
    <Banner
      icon="shield-outline"
      message={concern === 'money' ? chatStrings.moneyWarning : strings.hurtfulPlace}
      action={{ label: strings.reportPlace, onPress: report }}
    />
  );
}
