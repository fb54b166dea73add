/** The SQL sources of every feature, each after those that it uses. */
export const SQL_FILES = [
  '../platform/database/refuseChange.sql',
  'account/anonymise.sql',
  'auth/endedSessions.sql',
  'charities/tally.sql',
  'credits/ledger.sql',
  'gifts/settledGifts.sql',
  'matches/matchSides.sql',
  'profiles/distanceAndAge.sql',
  'purchases/refunds.sql',
  'verification/badge.sql',
  'discovery/sql/listed.sql',
  'media/shownPhotos.sql',
  'discovery/sql/index.sql',
  'discovery/sql/hidden.sql',
  'discovery/sql/rings.sql',
  'discovery/sql/search.sql',
].map((path) => new URL(path, import.meta.url));
