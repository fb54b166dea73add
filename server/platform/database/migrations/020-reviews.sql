-- A member's one video. A replacement is a new row, so a decision is about one particular upload.
create table profile_videos (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null unique references users on delete cascade,
  storage_path text not null,
  duration_sec integer not null check (duration_sec between 0 and 60),
  status text not null default 'in_review' check (status in ('in_review', 'approved', 'rejected')),
  reject_reason text,
  created_at timestamptz not null
);
create index on profile_videos (seq) where status = 'in_review';

create table poses (
  user_id uuid primary key references users on delete cascade,
  prompt text not null,
  expires_at timestamptz not null
);

-- A member's latest request.
create table verification_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null unique references users on delete cascade,
  pose_prompt text not null,
  -- Names nothing once the request is decided.
  selfie_video_path text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text,
  reviewed_by uuid references users on update cascade,
  created_at timestamptz not null
);
create index on verification_requests (seq) where status = 'pending';
create index on verification_requests (reviewed_by);

-- The photos that a selfie is, or was, compared with.
alter table profiles add column compared_photo_paths text[] not null default '{}';

-- The badge's rules live here so that they hold whatever changes a profile.
create function guard_badge() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' or old.verification not in ('pending', 'verified') then
    new.compared_photo_paths := new.photo_paths;
    return new;
  end if;
  -- While a request waits the set only shrinks, so a moderator has seen all that is left of it.
  if old.verification = 'pending' then
    new.compared_photo_paths := array(
      select path from unnest(new.compared_photo_paths) path where path = any(new.photo_paths)
    );
  end if;
  if new.birth_date <> old.birth_date or not new.compared_photo_paths && new.photo_paths then
    new.verification := 'none';
    with withdrawn as (
      delete from verification_requests where user_id = new.user_id returning selfie_video_path
    )
    update media set state = 'removed' where path in (select selfie_video_path from withdrawn);
  end if;
  return new;
end $$;
create trigger guard_badge before insert or update of birth_date, photo_paths, verification
  on profiles for each row when (new.verification in ('pending', 'verified'))
  execute function guard_badge();

create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  reporter_id uuid not null references users on update cascade,
  target_id uuid not null references users on update cascade,
  reason text not null check (reason in ('fake', 'abuse', 'spam', 'underage', 'other')),
  -- Its place in the queue: oldest first, with the gravest reasons ahead of all others.
  place bigint not null generated always as (
    seq + case when reason in ('underage', 'abuse') then 0 else 100000000000000 end
  ) stored,
  text text,
  -- A copy of the recent messages and the gift note. Null once its time is up.
  evidence jsonb,
  status text not null default 'open' check (status in ('open', 'resolved')),
  upheld boolean,
  created_at timestamptz not null,
  resolved_at timestamptz,
  check (reporter_id <> target_id),
  check ((status = 'resolved') = (resolved_at is not null and upheld is not null))
);
create index on reports (place) where status = 'open';
create index on reports (target_id, seq);
create index on reports (reporter_id, seq);
create index on reports (resolved_at) where evidence is not null or text is not null;

create table decisions (
  seq bigint generated always as identity primary key,
  -- Null for the operator's command line.
  moderator_id uuid references users on update cascade,
  -- Null when a bar is lifted from an identity that has no account.
  user_id uuid references users on update cascade,
  action text not null,
  item_id uuid unique,
  reason text,
  created_at timestamptz not null
);
create index on decisions (user_id, seq);
create index on decisions (moderator_id);
