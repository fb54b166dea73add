-- One row per pair, for good: people who unmatched do not meet again.
create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a_id uuid not null references users on delete cascade,
  user_b_id uuid not null references users on delete cascade,
  origin text not null check (origin in ('mutual_like', 'gift')),
  gift_id uuid references gifts,
  status text not null default 'active' check (status in ('active', 'unmatched')),
  created_at timestamptz not null,
  closed_at timestamptz,
  -- When it was made, last had a message, or closed.
  active_at timestamptz not null,
  -- The number of the last message, and how far each side has read.
  last_seq integer not null default 0,
  read_seq_a integer not null default 0,
  read_seq_b integer not null default 0,
  unread_a integer not null default 0,
  unread_b integer not null default 0,
  unique (user_a_id, user_b_id),
  check (user_a_id < user_b_id),
  check (origin <> 'gift' or gift_id is not null),
  check ((status = 'unmatched') = (closed_at is not null))
);
create index on matches (user_a_id, status, active_at, id);
create index on matches (user_b_id, status, active_at, id);

-- Each match twice, once from each member's side.
create view match_sides as
  select id, user_a_id as user_id, user_b_id as other_id, unread_a as unread_count,
    origin, gift_id, status, created_at, closed_at, active_at, last_seq
  from matches
  union all
  select id, user_b_id, user_a_id, unread_b,
    origin, gift_id, status, created_at, closed_at, active_at, last_seq
  from matches;

create table messages (
  match_id uuid not null references matches on delete cascade,
  seq integer not null,
  id uuid not null default gen_random_uuid(),
  sender_id uuid not null,
  client_id text not null,
  body text not null,
  sent_at timestamptz not null,
  read_at timestamptz,
  primary key (match_id, seq),
  unique (sender_id, client_id)
);
