import { object, string } from 'yup';
import { REPORT_REASONS, checkAppealText, checkDecisionReason, checkReportText } from '../rules';
import { safetyStrings } from '../strings/safety';
import { checked } from './checked';

export const reportSchema = object({
  reason: string().oneOf(REPORT_REASONS).required(safetyStrings.reasonMissing),
  text: checked(string().defined(), checkReportText),
});

export const appealSchema = object({ text: checked(string().defined(), checkAppealText) });

export const decisionSchema = object({ reason: checked(string().defined(), checkDecisionReason) });
