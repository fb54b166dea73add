import { useEffect } from 'react';
import { matchMomentStrings } from '../common/strings/discover';
import { matchTold, selectDueNews } from '../redux/discover/matchNewsSlice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { toastShown } from '../redux/toasts/slice';

/** @import { NavigationContainerRefWithCurrent } from '@react-navigation/native' */
/** @import { RouteName, StackParams } from '../common/routes' */

/**
 * Screens with nothing to type or lose, which a member's own match may cover.
 * @type {RouteName[]}
 */
const BROWSING = ['Discover', 'ProfileDetail', 'Gifts', 'Matches', 'MyProfile'];

/**
 * Tells of a mutual like: with its own screen where that interrupts nothing, or else with a toast.
 * @param {NavigationContainerRefWithCurrent<StackParams>} navigation
 */
export function useMatchNews(navigation) {
  const dispatch = useAppDispatch();
  const news = useAppSelector(selectDueNews);

  useEffect(() => {
    if (!news) return;
    const { match, byMe, wasBusy } = news;
    const route = navigation.getCurrentRoute()?.name;
    const isWelcome = byMe
      ? BROWSING.some((name) => name === route)
      : route === 'Discover' && !wasBusy;
    dispatch(matchTold(match.id));
    if (isWelcome) navigation.navigate('MatchMoment', { matchId: match.id });
    else dispatch(toastShown(matchMomentStrings.toast(match.profile.displayName), 'success'));
  }, [dispatch, navigation, news]);
}
