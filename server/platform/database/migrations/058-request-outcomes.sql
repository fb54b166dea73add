-- How each changing request ended, for an app whose reply was lost. The reply is encrypted with the
-- request's key, which only that app holds.
create table request_outcomes (
  key_hash text primary key,
  status text not null check (status in ('running', 'done', 'not_done', 'unknown')),
  sealed_reply text,
  created_at timestamptz not null
);

create index request_outcomes_by_age on request_outcomes (created_at);
