-- lat and lng become the centre of a coarser cell. The finer position, which only a member's own
-- distances are measured from, is encrypted. Moves are no longer counted.
alter table profiles
  add column encrypted_position text,
  drop column anchor_lat,
  drop column anchor_lng,
  drop column moved_at;

-- The server encrypts these as it starts, which empties the table.
create table old_positions (
  user_id uuid primary key references users on delete cascade,
  lat double precision not null,
  lng double precision not null
);
insert into old_positions select user_id, lat, lng from profiles;
