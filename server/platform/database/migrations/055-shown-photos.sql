-- A photo that its owner takes down is now erased at once.
update media set state = 'removed' where state = 'unused';
alter table media
  drop constraint media_state_check,
  add check (state in ('uploaded', 'in_use', 'removed')),
  -- Pinned media outlives its owner's account.
  drop constraint media_owner_id_fkey,
  add foreign key (owner_id) references users on update cascade,
  -- Why screening keeps a photo from other members until a moderator decides.
  add column hold text check (hold in ('explicit', 'removed_before', 'blocked_account'));

-- Media that is kept for moderators, whatever its owner does, for as long as a holder needs it.
create table media_pins (
  holder_id uuid not null,
  path text not null references media,
  primary key (holder_id, path)
);
create index on media_pins (path);

-- The photos that other members see. A trigger keeps it.
alter table profiles add column shown_photo_paths text[] not null default '{}';
update profiles set shown_photo_paths = array(
  select path from unnest(photo_paths) with ordinality photo (path, place)
  where verification not in ('pending', 'verified') or path = any(compared_photo_paths)
  order by place
);
update profiles set has_visible_photo = false where shown_photo_paths = '{}';
