import { useNavigation } from '@react-navigation/native';
import { dateStrings } from '../../../common/strings/dates';
import { IconButton } from '../../../components/buttons/IconButton';

/** @param {{ matchId: string }} props */
export function PlanDateButton({ matchId }) {
  /** @type {import('../../../common/routes').Navigation} */
  const navigation = useNavigation();
  return (
    <IconButton
      icon="calendar-outline"
      label={dateStrings.plan}
      onPress={() => navigation.navigate('PlanDate', { matchId })}
    />
  );
}
