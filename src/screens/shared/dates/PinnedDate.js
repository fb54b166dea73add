import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateStrings as strings } from '../../../common/strings/dates';
import { space } from '../../../common/theme';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import {
  useGetDateOverviewQuery,
  useMarkDateSuggestedMutation,
} from '../../../redux/dates/datesApi';
import { pinHidden, pinShown } from '../../../redux/dates/slice';
import { useAppDispatch } from '../../../redux/hooks';
import { PlanCard } from './PlanCard';

/**
 * What stands above a chat: its plan, the question after a date, or the suggestion of one.
 * @param {{ match: import('../../../common/rules').Match }} props
 */
export function PinnedDate({ match }) {
  /** @type {import('../../../common/routes').Navigation} */
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const matchId = match.id;
  const { data } = useGetDateOverviewQuery(matchId, { refetchOnMountOrArgChange: true });
  const { plan, checkInId, isSuggested } = data ?? {};
  const suggestion = useSuggestion(matchId, Boolean(isSuggested), Boolean(plan));
  useFocusEffect(
    useCallback(() => {
      dispatch(pinShown(matchId));
      return () => void dispatch(pinHidden(matchId));
    }, [dispatch, matchId]),
  );

  function content() {
    if (plan) return <PlanCard plan={plan} match={match} />;
    if (checkInId) {
      const onPress = () => navigation.navigate('DateCheckIn', { checkInId });
      const action = { label: strings.checkIn.answer, onPress };
      return <Banner icon="lock-closed-outline" message={strings.checkIn.prompt} action={action} />;
    }
    return (
      suggestion.isShown && (
        <Banner
          tone="accent"
          icon="calendar-outline"
          message={strings.suggestion(match.profile.displayName)}
        >
          <View style={styles.answers}>
            <Button compact variant="quiet" label={strings.notNow} onPress={suggestion.dismiss} />
            <Button
              compact
              variant="secondary"
              label={strings.proposeOne}
              onPress={() => navigation.navigate('PlanDate', { matchId })}
            />
          </View>
        </Banner>
      )
    );
  }

  const pinned = content();
  return pinned && <View style={styles.pinned}>{pinned}</View>;
}

/**
 * The server is told at once that it was shown, and it stays for the rest of this visit.
 * @param {string} matchId
 * @param {boolean} isSuggested
 * @param {boolean} hasPlan
 */
function useSuggestion(matchId, isSuggested, hasPlan) {
  const [markSuggested] = useMarkDateSuggestedMutation();
  const [state, setState] = useState(/** @type {'unseen' | 'shown' | 'over'} */ ('unseen'));
  if (state === 'unseen' && isSuggested) setState('shown');
  if (state === 'shown' && hasPlan) setState('over');
  const isShown = state === 'shown';
  useEffect(() => void (isShown && markSuggested(matchId)), [isShown, markSuggested, matchId]);
  return { isShown, dismiss: () => setState('over') };
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
