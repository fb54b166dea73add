-- Others see a photo unless screening holds it, or it came after its owner's selfie and no
-- moderator has compared it with the verified ones.
create function set_shown_photos() returns trigger language plpgsql as $$
begin
  select coalesce(array_agg(photo.path order by place), '{}'),
    coalesce(array_agg(coalesce(placeholder, '') order by place), '{}')
  into new.shown_photo_paths, new.shown_placeholders
  from unnest(new.photo_paths) with ordinality photo (path, place)
  left join lateral (select hold, placeholder from media where media.path = photo.path limit 1) stored on true
  where hold is null
    and (new.verification not in ('pending', 'verified') or photo.path = any(new.compared_photo_paths));
  new.has_visible_photo := new.shown_photo_paths <> '{}';
  return new;
end $$;

-- Triggers fire in the order of their names, so this one sees what `guard_badge` changed.
create trigger set_shown_photos
  before insert or update of photo_paths, compared_photo_paths, verification, birth_date
  on profiles for each row execute function set_shown_photos();

create function refresh_shown_photos() returns trigger language plpgsql as $$
begin
  update profiles set photo_paths = photo_paths
  where user_id = new.owner_id and new.path = any(photo_paths);
  return null;
end $$;

create trigger refresh_shown_photos after update of hold, placeholder on media
  for each row when (
    new.state = 'in_use' and (old.hold, old.placeholder) is distinct from (new.hold, new.placeholder)
  ) execute function refresh_shown_photos();
