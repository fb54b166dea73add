-- More reasons for a member not to be listed. discovery/sql/listed.sql combines them.
alter table users
  -- "warned" has been told that they will soon be "away". Any request puts it back to "none".
  add column absence text not null default 'none' check (absence in ('none', 'warned', 'away')),
  -- Set while several reports wait for a moderator's decision.
  add column restricted_at timestamptz,
  -- The member stays unlisted until this is cleared, even once the time has passed.
  add column suspended_until timestamptz;

alter table profiles add column has_visible_photo boolean not null default true;
update profiles set has_visible_photo = false where photo_paths = '{}';

truncate discovery_index;
