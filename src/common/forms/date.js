import { parseISO } from 'date-fns/parseISO';
import { object, string } from 'yup';
import { checkDatePlace, checkDateTime } from '../rules';
import { checked } from './checked';

/** `startsAt` is the device's own wall-clock time, as its picker gives it. */
export const dateSchema = object({
  place: checked(string().defined(), checkDatePlace),
  startsAt: checked(string().defined(), (time) => checkDateTime(parseISO(time), new Date())),
});
