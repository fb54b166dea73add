alter table reports
  drop constraint reports_reason_check,
  add check (reason in ('fake', 'abuse', 'spam', 'underage', 'child_safety', 'other')),
  drop column place,
  -- Whether it counts toward taking the member out of Discover.
  add column credible boolean not null default false,
  -- Whether its evidence is kept until the operator releases it.
  add column on_hold boolean not null default false;
-- Its place in the queue: oldest first, with the gravest reasons ahead of all others.
alter table reports add column place bigint not null generated always as (
  seq + case
    when reason = 'child_safety' then 0
    when reason in ('underage', 'abuse') then 100000000000000
    else 200000000000000
  end
) stored;
create index on reports (place) where status = 'open';
create index on reports (target_id, place) where status = 'open';
create index on reports (seq) where on_hold;

alter table decisions
  add column id uuid not null unique default gen_random_uuid(),
  -- An item that is reopened is decided again.
  drop constraint decisions_item_id_key,
  -- What reversing it takes. Null once that is done or no longer possible.
  add column undo jsonb,
  add column reversed_at timestamptz;
create index on decisions (item_id, seq) where item_id is not null;
create index on decisions (created_at) where undo is not null;

-- What is in force against a member, with the reason that they read.
create table sanctions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on update cascade,
  -- Null for the operator.
  moderator_id uuid references users on update cascade,
  kind text not null check (kind in ('warning', 'suspension', 'block')),
  reason text not null,
  -- Whom it keeps from signing in. Null for a warning, and once it has ended.
  mailbox_hash text,
  created_at timestamptz not null,
  ends_at timestamptz,
  -- When it ran out, was lifted or, for a warning, was acknowledged.
  ended_at timestamptz,
  check ((kind = 'suspension') = (ends_at is not null))
);
create index on sanctions (user_id);
create index on sanctions (moderator_id);
create index on sanctions (mailbox_hash) where mailbox_hash is not null;
create index on sanctions (ends_at) where ended_at is null and ends_at is not null;

-- Earlier reasons were written for the log alone, and could point to who reported.
insert into sanctions (user_id, moderator_id, kind, reason, mailbox_hash, created_at)
select distinct on (subject_hash) users.id, decisions.moderator_id, 'block',
  'It broke the community rules.', subject_hash, coalesce(decisions.created_at, users.created_at)
from barred_subjects
join users using (subject_hash)
left join decisions on decisions.user_id = users.id and action = 'account blocked'
order by subject_hash, status = 'blocked' desc, decisions.seq desc nulls last;

create table appeals (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  sanction_id uuid not null unique references sanctions,
  user_id uuid not null references users on delete cascade,
  text text not null,
  -- "lapsed" if the sanction ended before a moderator got to it.
  status text not null default 'open' check (status in ('open', 'granted', 'refused', 'lapsed')),
  -- Why it was refused, for the member.
  answer text,
  created_at timestamptz not null
);
create index on appeals (seq) where status = 'open';
create index on appeals (user_id);

-- Which moderator is working on a member's item. Reports and flags share the topic "case".
create table claims (
  topic text not null,
  user_id uuid not null references users on delete cascade,
  queue text not null,
  moderator_id uuid not null references users on delete cascade,
  -- A skipped item is free for others, and is not dealt to this moderator again until the claim ends.
  skipped_at timestamptz,
  expires_at timestamptz not null,
  primary key (topic, user_id)
);
create index on claims (user_id);
create index on claims (moderator_id);

create index on profiles ((lower(display_name) collate "C"), user_id);
