import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateStrings as strings } from '../../../common/strings/dates';
import { space } from '../../../common/theme';
import { Banner } from '../../../components/feedback/Banner';
import { ListRow } from '../../../components/lists/ListRow';
import { useAddDateToCalendarMutation } from '../../../redux/dates/datesApi';
import { shareText } from '../../../utils/device/share';
import { formatAppointment } from '../../../utils/format';
import { toFailure } from '../../../utils/network/errors';

/** @import { Card, DatePlan } from '../../../common/rules' */

/**
 * Sends an agreed date to the calendar or to a friend.
 * @param {{ plan: DatePlan, person: Card }} props
 */
export function ShareRows({ plan, person }) {
  const [addToCalendar] = useAddDateToCalendarMutation();
  // Said here, since a toast would lie under the sheet.
  const [result, setResult] = useState(
    /** @type {{ tone: 'success' | 'error', message: string } | null} */ (null),
  );
  const showError = (/** @type {unknown} */ error) =>
    setResult({ tone: 'error', message: toFailure(error).message });

  function save() {
    setResult(null);
    addToCalendar(plan.matchId).unwrap().catch(showError);
  }

  async function share() {
    setResult(null);
    const when = formatAppointment(plan.startsAt, { withZone: true });
    const outcome = await shareText(strings.shared(person, plan.place, when)).catch(showError);
    if (outcome === 'copied') setResult({ tone: 'success', message: strings.copied });
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={strings.addToCalendar}
        trailing={null}
        onPress={save}
      />
      <ListRow
        icon="share-outline"
        title={strings.share}
        subtitle={strings.shareHint}
        aria-label={strings.share}
        trailing={null}
        onPress={share}
      />
      {result && (
        <View style={styles.result}>
          <Banner {...result} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ result: { paddingHorizontal: space.lg } });
