-- What screening found, for a moderator to decide.
create table flags (
  id uuid primary key default gen_random_uuid(),
  -- Shared with reports, so that one number says how much of a case a moderator has seen.
  seq bigint not null default nextval('reports_seq_seq'),
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in (
    'underage', 'text', 'explicit_photo', 'banned_photo', 'duplicate_photo', 'uncompared_photo'
  )),
  field text,
  text text,
  category text,
  photo_path text references media on delete cascade,
  -- Who has the photo that this one looks like.
  other_user_id uuid references users on update cascade,
  -- Its place in the queue: oldest first, with a possible child ahead of all others.
  place bigint not null generated always as (
    seq + case kind when 'underage' then 0 else 100000000000000 end
  ) stored,
  -- Null while it is open.
  upheld boolean,
  created_at timestamptz not null,
  resolved_at timestamptz,
  check ((upheld is null) = (resolved_at is null)),
  check ((kind like '%photo') = (photo_path is not null))
);
create index on flags (place) where resolved_at is null;
create index on flags (user_id, place);
create index on flags (photo_path) where photo_path is not null;
create index on flags (other_user_id) where other_user_id is not null;
create index on flags (resolved_at) where resolved_at is not null;
