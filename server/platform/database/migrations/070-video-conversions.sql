-- Uploaded videos and selfies that are not yet in the form in which they are served.
create table video_conversions (
  path text primary key references media on delete cascade,
  facts jsonb not null,
  -- Each queue has its own worker, so that short clips never wait behind long ones.
  queue text not null check (queue in ('short', 'long')),
  attempts integer not null default 0,
  created_at timestamptz not null,
  -- A process that is converting it keeps this in the future.
  available_at timestamptz not null
);
create index on video_conversions (queue, created_at);

-- A member reads "converting" as in review. Moderators do not see it.
alter table profile_videos
  drop constraint profile_videos_status_check,
  add check (status in ('converting', 'in_review', 'approved', 'rejected'));
alter table verification_requests
  drop constraint verification_requests_status_check,
  add check (status in ('converting', 'pending', 'approved', 'rejected'));
