-- Saves a swipe on someone whom the swiper may see and has not matched. The outcome is "saved";
-- "limit", for one like too many; or "mutual", for a like that meets a like, which is left for the
-- caller to save together with the match.
create function record_swipe(
  swiper uuid, target uuid, choice text, keep_like boolean, likes_per_day integer,
  at timestamptz, swiped_since timestamptz,
  out outcome text, out renews_at timestamptz
) language plpgsql strict as $$
declare
  likes_already boolean;
  allowance record;
begin
  -- Of two likes sent at once, the second waits here and then sees the first.
  perform pg_advisory_xact_lock(uuid_hash(least(swiper, target)), uuid_hash(greatest(swiper, target)));
  outcome := 'saved';
  likes_already := exists (
    select from swipes
    where (swiper_id, target_id, action) = (swiper, target, 'like') and created_at > swiped_since
  );
  if choice = 'pass' and keep_like and likes_already then
    return;
  end if;

  if choice = 'like' and not likes_already then
    allowance := use_allowance(swiper, 'likes', 1, likes_per_day, at);
    if allowance.granted = 0 then
      outcome := 'limit';
      renews_at := allowance.renews_at;
      return;
    end if;
  end if;
  if choice = 'like' and exists (
    select from swipes where (swiper_id, target_id, action) = (target, swiper, 'like')
  ) then
    outcome := 'mutual';
    return;
  end if;

  insert into swipes (swiper_id, target_id, action, created_at) values (swiper, target, choice, at)
  on conflict (swiper_id, target_id) do update set action = choice, created_at = at;
end $$;
