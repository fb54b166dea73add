import { useState } from 'react';
import { dateStrings } from '../../common/strings/dates';
import { navigationStrings } from '../../common/strings/navigation';
import { safetyStrings } from '../../common/strings/safety';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState, ErrorState, LoadingState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { useGetDateCheckInQuery } from '../../redux/dates/datesApi';
import { Questions } from './Questions';

/** @import { CheckInAnswers } from '../../common/rules' */

const strings = dateStrings.checkIn;

/** @param {import('../../common/routes').ScreenProps<'DateCheckIn'>} props */
export function DateCheckInScreen({ navigation, route }) {
  const { data, error, isFetching, refetch } = useGetDateCheckInQuery(route.params.checkInId);
  const [given, setGiven] = useState(/** @type {CheckInAnswers | null} */ (null));
  const title = navigationStrings.titles.DateCheckIn;

  if (!data) {
    return (
      <Screen title={title}>
        {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  const answers = given ?? data.answers;
  if (!answers) return <Questions checkIn={data} onAnswered={setGiven} />;

  const { feltSafe } = answers;
  const footer = (
    <>
      <Button
        variant={feltSafe ? 'quiet' : 'primary'}
        label={strings.report(data.person.displayName)}
        onPress={() => navigation.replace('Report', data.person)}
      />
      <Button
        variant={feltSafe ? 'primary' : 'quiet'}
        label={strings.done}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon={feltSafe ? 'heart-outline' : 'shield-outline'}
        {...strings[feltSafe ? 'safe' : 'unsafe']}
      />
      {!feltSafe && <Banner icon="call-outline" message={safetyStrings.emergency} />}
    </Screen>
  );
}
