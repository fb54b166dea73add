-- The badge's rules live here so that they hold whatever changes a profile.
create function guard_badge() returns trigger language plpgsql as $$
begin
  -- A reversed rejection covers the photos that its moderator saw, and no later ones.
  if tg_op = 'INSERT' or old.verification = 'none'
    or (old.verification = 'rejected' and new.verification = 'pending') then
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
create trigger guard_badge before insert or update of birth_date, photo_paths, compared_photo_paths, verification
  on profiles for each row when (new.verification in ('pending', 'verified'))
  execute function guard_badge();
