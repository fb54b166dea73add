import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateStrings as strings } from '../../../common/strings/dates';
import { space } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDropDateMutation } from '../../../redux/dates/datesApi';
import { formatAppointment } from '../../../utils/format';
import { RequestDialog } from '../RequestDialog';
import { AcceptDate } from './AcceptDate';
import { PlaceWarning, concernAboutPlace } from './PlaceWarning';
import { ShareRows } from './ShareRows';
import { stageOf } from './stageOf';

/** @import { DatePlan, Match } from '../../../common/rules' */

/** @param {{ plan: DatePlan, match: Match, onClose: () => void }} props */
export function PlanSheet({ plan, match, onClose }) {
  /** @type {import('../../../common/routes').Navigation} */
  const navigation = useNavigation();
  const [dropDate] = useDropDateMutation();
  const [confirming, setConfirming] = useState(false);
  const name = match.profile.displayName;
  const stage = stageOf(plan, match);
  const concern = concernAboutPlace(plan, match);
  const drop = strings.drop[stage];

  function change() {
    onClose();
    navigation.navigate('PlanDate', { matchId: match.id });
  }

  return (
    <Sheet
      visible
      padded={false}
      title={strings.details(name)}
      onClose={onClose}
      footer={stage === 'invited' && <AcceptDate plan={plan} onAnswered={onClose} />}
    >
      <View style={styles.terms}>
        <Text variant="label" color={stage === 'agreed' ? 'success' : 'accent'} align="left">
          {strings.status[stage](name)}
        </Text>
        <Text variant="bodyStrong">{formatAppointment(plan.startsAt, { withZone: true })}</Text>
        <Text selectable align="left">
          {plan.place}
        </Text>
        {concern && <PlaceWarning concern={concern} match={match} onLeave={onClose} />}
      </View>
      {stage === 'agreed' && <ShareRows plan={plan} person={match.profile} />}
      <ListRow
        icon="create-outline"
        title={stage === 'invited' ? strings.proposeAnother : strings.change}
        onPress={change}
      />
      <ListRow
        icon="close-circle-outline"
        title={drop.label}
        destructive
        trailing={null}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <RequestDialog
          destructive
          title={drop.title}
          message={strings.dropMessage(name)}
          confirmLabel={drop.label}
          cancelLabel={strings.keep}
          request={() => dropDate(plan)}
          doneMessage={drop.done}
          onDone={onClose}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  terms: { gap: space.xxs, paddingHorizontal: space.lg, paddingBottom: space.md },
});
