create table media (
  path text primary key,
  -- Null for a charity's logo.
  owner_id uuid references users,
  kind text not null check (kind in ('photo', 'logo', 'video', 'selfie')),
  -- "unused" is a photo that its owner took down and may put back. "removed" is final.
  state text not null check (state in ('uploaded', 'in_use', 'unused', 'removed')),
  state_since timestamptz not null
);
create index on media (owner_id);
create index on media (state, state_since) where state <> 'in_use';

create table profiles (
  user_id uuid primary key references users on delete cascade,
  display_name text not null,
  birth_date date not null,
  gender text not null check (gender in ('woman', 'man', 'nonbinary')),
  seeking_genders text[] not null check (cardinality(seeking_genders) between 1 and 3),
  bio text not null,
  -- Empty only after a moderator removed the last photo.
  photo_paths text[] not null check (cardinality(photo_paths) <= 6),
  cause_ids text[] not null check (cardinality(cause_ids) between 1 and 5),
  cause_mask integer not null,
  -- Snapped to the privacy grid. The exact position is never stored.
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  city text not null,
  max_distance_km integer not null check (max_distance_km between 1 and 160),
  age_min integer not null,
  age_max integer not null,
  verified_only boolean not null,
  paused boolean not null default false,
  verification text not null default 'none'
    check (verification in ('none', 'pending', 'verified', 'rejected')),
  approved_video_path text,
  -- Moves are measured from where the last counted one ended, so small steps add up.
  anchor_lat double precision not null,
  anchor_lng double precision not null,
  moved_at timestamptz[] not null default '{}',
  check (18 <= age_min and age_min <= age_max and age_max <= 99)
);

-- Great-circle distance by the haversine formula, on the Earth's mean radius.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371.0088::float8 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

create function age_on(birth_date date, today date) returns integer
language sql immutable parallel safe
return date_part('year', age(today::timestamp, birth_date::timestamp))::integer;

create table swipes (
  swiper_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  action text not null check (action in ('like', 'pass')),
  created_at timestamptz not null,
  primary key (swiper_id, target_id),
  check (swiper_id <> target_id)
);
create index on swipes (target_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocker_id, seq);
create index on blocks (blocked_id);
