import { CAUSE_IDS } from '../../common/rules';
import { navigationStrings } from '../../common/strings/navigation';
import { ErrorState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { useGetCharitiesQuery } from '../../redux/charities/charitiesApi';
import { useGetProfileQuery } from '../../redux/discover/fullCardApi';
import { useCheckGiftQuery } from '../../redux/gifts/giftsApi';
import { GiftForm } from './GiftForm';
import { GiftSent } from './GiftSent';
import { GiftSkeleton } from './GiftSkeleton';
import { Obstacle, findObstacle } from './Obstacle';
import { useSending } from './useSending';

const FRESH = { refetchOnMountOrArgChange: true };

/** @param {import('../../common/routes').ScreenProps<'SendGift'>} props */
export function SendGiftScreen({ navigation, route }) {
  const { userId, quote } = route.params;
  const profile = useGetProfileQuery(userId, FRESH);
  const check = useCheckGiftQuery(userId, FRESH);
  const charities = useGetCharitiesQuery();
  const sending = useSending();
  const person = profile.data;

  if (sending.gift && person) {
    const goBack = () => navigation.isFocused() && navigation.goBack();
    return <GiftSent gift={sending.gift} person={person} onDone={goBack} />;
  }

  // Reaching the daily limit after a note was written is told on the form, which keeps the note.
  const isOnForm = sending.hasTried && check.data?.refusal?.code === 'gift_limit';
  const refusal = isOnForm ? null : check.data?.refusal;
  // Until a try is answered, "a gift is waiting" may be about this very gift.
  const obstacle =
    sending.isSending || sending.isUnconfirmed
      ? null
      : findObstacle({ person, error: profile.error, refusal, charities: charities.data });
  const isChecked = check.data || check.error || sending.hasTried;
  if (!obstacle && person && charities.data?.length && isChecked) {
    // In a browser the parameter comes from the address bar.
    const quotedId = CAUSE_IDS.find((id) => id === quote);
    return (
      <GiftForm person={person} charities={charities.data} sending={sending} quotedId={quotedId} />
    );
  }

  const failed = [profile, charities].find(({ error, isFetching }) => error && !isFetching);
  const notLoaded = failed ? (
    <ErrorState error={failed.error} onRetry={failed.refetch} />
  ) : (
    <GiftSkeleton />
  );
  return (
    <Screen title={navigationStrings.titles.SendGift}>
      {obstacle ? <Obstacle obstacle={obstacle} /> : notLoaded}
    </Screen>
  );
}
