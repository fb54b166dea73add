-- Photos that look alike share a "look".
create sequence photo_looks;

alter table media
  add column look_id bigint,
  add column explicit_score real,
  -- A ThumbHash in base64, shown while the photo loads.
  add column placeholder text,
  -- When a job is to convert and screen a photo for which that was not done on arrival.
  add column process_after timestamptz;
update media set process_after = state_since where kind = 'photo';
create index on media (look_id) where look_id is not null;
create index on media (process_after) where process_after is not null;

-- Those of `shown_photo_paths`, or '', so that a card needs no join. A trigger keeps it.
alter table profiles add column shown_placeholders text[] not null default '{}';

-- The perceptual hashes of a look, and the index by which they are found.
create table photo_hashes (
  id bigint generated always as identity primary key,
  look_id bigint not null,
  hash bytea not null,
  keys integer[] not null
);
create index on photo_hashes (look_id);
create table photo_hash_keys (key integer, hash_id bigint, primary key (key, hash_id));

-- Looks that are held wherever they appear again. A ban outlives its photo, and names no member.
create table photo_bans (
  path text primary key,
  look_id bigint not null,
  reason text not null check (reason in ('removed_before', 'blocked_account'))
);
create index on photo_bans (look_id);

-- Photos on a profile that no moderator has looked at yet.
create table photo_reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  path text not null unique references media on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Whether the photo stays hidden until it is decided.
  is_hidden boolean not null,
  -- Its place in the queue: oldest first, with hidden photos ahead of all others.
  place bigint not null generated always as (
    seq + case when is_hidden then 0 else 100000000000000 end
  ) stored,
  created_at timestamptz not null
);
create index on photo_reviews (place);
create index on photo_reviews (user_id);

-- Photos that were added after a badge was given now wait to be compared.
insert into photo_reviews (path, user_id, is_hidden, created_at)
select path, user_id, true, state_since
from profiles join media on path = any(photo_paths)
where verification = 'verified' and path <> all(compared_photo_paths);
insert into flags (user_id, kind, photo_path, created_at)
select user_id, 'uncompared_photo', path, created_at from photo_reviews order by seq;
