import { object, string } from 'yup';
import { CODE_DIGITS, checkEmail, cleanCode, cleanEmail } from '../rules';
import { welcomeStrings } from '../strings/welcome';
import { checked } from './checked';

export const emailSchema = object({
  email: checked(string().defined().transform(cleanEmail), checkEmail),
});

export const codeSchema = object({
  code: string().defined().transform(cleanCode).min(CODE_DIGITS, welcomeStrings.codeMissing),
});
