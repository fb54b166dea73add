import { StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../common/config';
import { AGE_RANGE, DISTANCE_RANGE_KM } from '../../common/rules';
import { discoverStrings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/StateViews';
import { GiftMedallion } from '../../components/gifts/GiftMedallion';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { useDistanceText } from '../../components/people/useDistanceText';
import { useAppDispatch } from '../../redux/hooks';
import { errorShown, toastShown } from '../../redux/toasts/slice';
import { shareText } from '../../utils/device/share';
import { AlertSwitch } from './AlertSwitch';

/** @import { Filters } from '../../common/rules' */

const strings = discoverStrings.empty;

/**
 * The empty deck. It advises only the changes that would widen this member's filters.
 * @param {object} props
 * @param {Filters} props.filters
 * @param {() => void} props.onChangeFilters
 * @param {{ busy: boolean, onPress: () => void }} props.lookAgain
 */
export function NobodyNew({ filters, onChangeFilters, lookAgain }) {
  const dispatch = useAppDispatch();
  const distanceText = useDistanceText();
  const artSize = useIsShortScreen() ? 56 : 104;
  const { maxDistanceKm, ageMin, ageMax, verifiedOnly } = filters;
  const advice = [
    maxDistanceKm < DISTANCE_RANGE_KM.max && strings.advice.distance(distanceText(maxDistanceKm)),
    (ageMin > AGE_RANGE.min || ageMax < AGE_RANGE.max) && strings.advice.ages(ageMin, ageMax),
    verifiedOnly && strings.advice.verified,
  ].filter((line) => line !== false);
  const canWiden = advice.length > 0;

  const invite = {
    label: strings.invite,
    onPress: () =>
      shareText(strings.invitation(SERVER_URL)).then(
        (outcome) => outcome === 'copied' && dispatch(toastShown(strings.copied, 'success')),
        (error) => dispatch(errorShown(error)),
      ),
  };

  return (
    <EmptyState
      art={<GiftMedallion giftTypeId="cocktail" size={artSize} />}
      title={canWiden ? strings.title : strings.widest.title}
      message={canWiden ? strings.message(advice) : strings.widest.message}
      action={canWiden ? { label: strings.widen, onPress: onChangeFilters } : invite}
    >
      <View style={styles.others}>
        {canWiden && <Button variant="quiet" compact {...invite} />}
        <Button variant="quiet" compact label={strings.lookAgain} {...lookAgain} />
      </View>
      <AlertSwitch />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xs },
});
