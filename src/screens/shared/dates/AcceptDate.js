import { dateStrings } from '../../../common/strings/dates';
import { Button } from '../../../components/buttons/Button';
import { useReplacementGuard } from '../../../components/buttons/useReplacementGuard';
import { useAcceptDateMutation } from '../../../redux/dates/datesApi';
import { useAppDispatch } from '../../../redux/hooks';
import { errorShown } from '../../../redux/toasts/slice';

/**
 * Agrees to the place and time on screen, and to no other.
 * @param {{ plan: import('../../../common/rules').DatePlan, onAnswered?: () => void }
 *   & Pick<Parameters<typeof Button>[0], 'compact' | 'style'>} props
 */
export function AcceptDate({ plan, onAnswered, ...look }) {
  const dispatch = useAppDispatch();
  const [acceptDate, { isLoading }] = useAcceptDateMutation();
  useReplacementGuard(`${plan.startsAt} ${plan.place}`);

  async function accept() {
    const { error } = await acceptDate(plan);
    onAnswered?.();
    if (error) dispatch(errorShown(error));
  }

  return (
    <Button
      {...look}
      label={dateStrings.accept}
      spokenLabel={dateStrings.acceptSpoken}
      busy={isLoading}
      onPress={accept}
    />
  );
}
