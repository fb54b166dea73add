-- A photo that leaves its profile needs no review.
create function drop_photo_review() returns trigger language plpgsql as $$
begin
  delete from photo_reviews where path = new.path;
  return null;
end $$;

create trigger drop_photo_review after update of state on media
  for each row when (new.kind = 'photo' and new.state = 'removed')
  execute function drop_photo_review();

-- Nor do those of an account that is blocked or deleted. If it is restored, its hidden ones do.
create function requeue_photo_reviews() returns trigger language plpgsql as $$
begin
  delete from photo_reviews where user_id = new.id;
  insert into photo_reviews (path, user_id, is_hidden, created_at)
  select path, user_id, true, state_since
  from profiles join media on path = any(photo_paths)
  where user_id = new.id and new.status = 'active' and path <> all(shown_photo_paths);
  return null;
end $$;

create trigger requeue_photo_reviews after update of status on users
  for each row when (old.status <> new.status) execute function requeue_photo_reviews();
