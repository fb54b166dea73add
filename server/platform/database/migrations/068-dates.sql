-- A match has one plan at a time. A new proposal revises it, so a calendar updates its entry.
create table date_plans (
  match_id uuid primary key references matches on delete cascade,
  id uuid not null default gen_random_uuid(),
  revision integer not null default 0,
  proposed_by uuid not null references users on delete cascade,
  place text not null,
  starts_at timestamptz not null,
  status text not null check (status in ('proposed', 'agreed')),
  proposed_at timestamptz not null
);
create index on date_plans (proposed_by);
create index on date_plans (starts_at);

create table date_sides (
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null references users on delete cascade,
  was_suggested boolean not null default false,
  -- Whether the plan that this member last fetched has changed since.
  last_read text check (last_read in ('current', 'outdated')),
  primary key (match_id, user_id)
);
create index on date_sides (user_id);

-- One for each person of an agreed date. It keeps the name, since they may have left by then.
create table date_check_ins (
  id uuid primary key default gen_random_uuid(),
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null references users on delete cascade,
  other_id uuid not null references users on delete cascade,
  other_name text not null,
  agreed_at timestamptz not null,
  starts_at timestamptz not null,
  asked_at timestamptz,
  met boolean,
  felt_safe boolean,
  check ((met is null) = (felt_safe is null))
);
create index on date_check_ins (match_id);
create index on date_check_ins (user_id);
create index on date_check_ins (other_id);
create index on date_check_ins (agreed_at);
create index on date_check_ins (starts_at) where asked_at is null;
create index on date_check_ins (asked_at);
