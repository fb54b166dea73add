import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/feedback/StateViews';
import { useGetCharitiesQuery } from '../../redux/charities/charitiesApi';
import { useGetProfileQuery } from '../../redux/discover/fullCardApi';
import { GiftForm } from './GiftForm';
import { GiftSent } from './GiftSent';
import { GiftSkeleton } from './GiftSkeleton';
import { Obstacle, findObstacle } from './Obstacle';

/** @import { Card, Gift } from '../../common/rules' */

/** @param {import('../../common/routes').ScreenProps<'SendGift'>} props */
export function SendGiftScreen({ navigation, route }) {
  const profile = useGetProfileQuery(route.params.userId, { refetchOnMountOrArgChange: true });
  const charities = useGetCharitiesQuery();
  const [sent, setSent] = useState(/** @type {{ gift: Gift, person: Card } | null} */ (null));
  // Until a try is answered, "a gift is waiting" may be about this very gift.
  const [unanswered, setUnanswered] = useState(false);

  if (sent)
    return <GiftSent {...sent} onDone={() => navigation.isFocused() && navigation.goBack()} />;

  const person = profile.data;
  const obstacle = unanswered ? null : findObstacle(person, profile.error, charities.data);
  if (!obstacle && person && charities.data) {
    return (
      <GiftForm
        person={person}
        charities={charities.data}
        onUnanswered={setUnanswered}
        onSent={(gift) => setSent({ gift, person })}
      />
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
