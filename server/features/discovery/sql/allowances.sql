-- Takes up to `wanted` from a member's daily allowance. A day starts at its first use.
-- `used` may pass `per_day` by what was refused, which is how the grant is worked out.
create function use_allowance(
  member uuid, what text, wanted integer, per_day integer, at timestamptz,
  out granted integer, out renews_at timestamptz
) language plpgsql strict as $$
begin
  insert into daily_allowances as mine values (member, what, wanted, at + interval '24 hours')
  on conflict (user_id, kind) do update set
    used = wanted + case when mine.renews_at > at then least(mine.used, per_day) else 0 end,
    renews_at = case when mine.renews_at > at then mine.renews_at else excluded.renews_at end
  returning greatest(0, least(wanted, per_day + wanted - used)), mine.renews_at
  into granted, renews_at;
end $$;
