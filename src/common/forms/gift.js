import { object, string } from 'yup';
import { GIFT_TYPE_IDS, checkGiftNote } from '../rules';
import { checked } from './checked';

export const giftSchema = object({
  giftTypeId: string().oneOf(GIFT_TYPE_IDS).required(),
  charityId: string().required(),
  note: checked(string().defined(), checkGiftNote),
});
