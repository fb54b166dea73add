-- Totals for the operator. They name no member, and triggers keep them.
create table daily_figures (
  id bigint generated always as identity primary key,
  day date not null,
  figure text not null
    check (figure in ('signUps', 'giftsSent', 'giftsAccepted', 'matches', 'replies', 'datesAgreed')),
  count integer not null
);
create index on daily_figures (day, figure);

-- Who seeks whom in the largest cities, as a job last counted it.
create table city_figures (
  place integer not null,
  city text not null,
  city_members integer not null,
  gender text not null,
  seeks text not null,
  members integer not null,
  primary key (place, gender, seeks)
);

alter table matches
  add column has_written_a boolean not null default false,
  add column has_written_b boolean not null default false;

create temporary table first_messages on commit drop as
select match_id, sender_id, min(sent_at) as sent_at from messages group by match_id, sender_id;

update matches set has_written_a = user_a_id = any(writers), has_written_b = user_b_id = any(writers)
from (select match_id, array_agg(sender_id) as writers from first_messages group by match_id) chats
where id = match_id;

insert into daily_figures (day, figure, count)
select (happened_at at time zone 'UTC')::date, figure, count(*)
from (
  select created_at as happened_at, 'signUps' as figure from users
  union all select created_at, 'giftsSent' from gifts
  union all select responded_at, 'giftsAccepted' from gifts where status = 'accepted'
  union all select created_at, 'matches' from matches
  union all select max(sent_at), 'replies' from first_messages group by match_id having count(*) = 2
) events
group by 1, 2;

-- For the oldest waiting item. The queues themselves are in order of urgency.
create index on reports (created_at) where status = 'open';
create index on flags (created_at) where resolved_at is null;
create index on photo_reviews (created_at) where is_hidden;
