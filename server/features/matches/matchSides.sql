-- Each match twice, once from each member's side. It is new until it is opened or has a message.
create view match_sides as
  select id, user_a_id as user_id, user_b_id as other_id, unread_a as unread_count,
    not opened_a and last_seq = 0 as is_new,
    origin, gift_id, status, created_at, closed_at, active_at, last_seq
  from matches
  union all
  select id, user_b_id, user_a_id, unread_b,
    not opened_b and last_seq = 0,
    origin, gift_id, status, created_at, closed_at, active_at, last_seq
  from matches;
