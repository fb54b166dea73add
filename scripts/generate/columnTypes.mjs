/** The columns whose type the database cannot tell: JSON, the rule book's lists, and views. */
export const COLUMN_TYPES = {
  'charities.cause': 'CauseId',
  'city_figures.gender': 'Gender',
  'city_figures.seeks': 'Gender',
  'credit_ledger.reason': 'Generated<LedgerEntry["reason"]>',
  'gifts.decline_reason': 'DeclineReason | null',
  'decisions.undo': 'Undo | null',
  'gifts.gift_type_id': 'GiftTypeId',
  'gifts.quote': 'Gift["quote"]',
  'match_sides.closed_at': 'Date | null',
  'match_sides.gift_id': 'string | null',
  'match_sides.origin': 'Matches["origin"]',
  'notices.details': 'object',
  'notices.kind': 'StoredKind',
  'profiles.cause_ids': 'CauseId[]',
  'profiles.cause_notes': 'Generated<CauseNotes>',
  'profiles.children': 'OptionalDetails["children"]',
  'profiles.drinking': 'OptionalDetails["drinking"]',
  'profiles.looking_for': 'OptionalDetails["lookingFor"]',
  'profiles.smoking': 'OptionalDetails["smoking"]',
  'profiles.seeking_genders': 'Gender[]',
  'video_conversions.facts': 'VideoFacts',
  'reports.evidence': 'FiledEvidence | null',
};

const RULES = '../../../src/common/rules/index.js';

/** Where those types are, seen from tables.d.ts. */
export const TYPE_IMPORTS = {
  CauseId: RULES,
  CauseNotes: RULES,
  DeclineReason: RULES,
  FiledEvidence: '../../features/safety/evidence.js',
  Undo: '../../features/moderation/log.js',
  Gender: RULES,
  Gift: RULES,
  GiftTypeId: RULES,
  LedgerEntry: RULES,
  OptionalDetails: RULES,
  StoredKind: '../../features/notices/kinds.js',
  VideoFacts: '../../adapters/types.js',
};
