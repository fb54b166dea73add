-- Places that this member proposed and that drew a warning, kept in case they are reported.
alter table date_sides add column flagged_places text[] not null default '{}';
create index on date_sides (match_id) where flagged_places <> '{}';
