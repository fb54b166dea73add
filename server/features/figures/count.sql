-- Counts each day's events as they happen, so that the Overview never scans them and an erased
-- account changes no past figure. A day's figure is the sum of its rows: a transaction that finds
-- them all locked adds one, and so waits for nobody.
create function add_to_figure(name text, happened_at timestamptz, added bigint) returns void
language plpgsql as $$
declare
  utc_day date := happened_at at time zone 'UTC';
begin
  update daily_figures set count = count + added
  where id = (
    select id from daily_figures where day = utc_day and figure = name limit 1 for update skip locked
  );
  if not found then
    insert into daily_figures (day, figure, count) values (utc_day, name, added);
  end if;
end $$;

create function count_new_rows() returns trigger language plpgsql as $$
begin
  perform add_to_figure(tg_argv[0], min(created_at), count(*))
  from added group by (created_at at time zone 'UTC')::date;
  return null;
end $$;
create trigger count_sign_ups after insert on users referencing new table as added
  execute function count_new_rows('signUps');
create trigger count_gifts_sent after insert on gifts referencing new table as added
  execute function count_new_rows('giftsSent');
create trigger count_matches after insert on matches referencing new table as added
  execute function count_new_rows('matches');

create function count_accepted_gift() returns trigger language plpgsql as $$
begin
  perform add_to_figure('giftsAccepted', new.responded_at, 1);
  return null;
end $$;
create trigger count_accepted_gift after update of status on gifts
  for each row when (new.status = 'accepted' and old.status = 'sent')
  execute function count_accepted_gift();

-- A message raises the other person's unread count, which is how this knows who wrote.
create function count_first_reply() returns trigger language plpgsql as $$
begin
  new.has_written_a := old.has_written_a or new.unread_b > old.unread_b;
  new.has_written_b := old.has_written_b or new.unread_a > old.unread_a;
  if new.has_written_a and new.has_written_b then
    perform add_to_figure('replies', new.active_at, 1);
  end if;
  return new;
end $$;
create trigger count_first_reply before update of last_seq on matches
  for each row when (not (old.has_written_a and old.has_written_b))
  execute function count_first_reply();

-- An agreed date has a check-in for each of the two. Calling it off or moving it deletes both
-- before they are asked, and takes it out of the count.
create function count_agreed_dates() returns trigger language plpgsql as $$
begin
  perform add_to_figure('datesAgreed', agreed_at, tg_argv[0]::int * count(*))
  from changed where user_id < other_id and asked_at is null group by agreed_at;
  return null;
end $$;
create trigger count_agreed_dates after insert on date_check_ins referencing new table as changed
  execute function count_agreed_dates('1');
create trigger uncount_cancelled_dates after delete on date_check_ins
  referencing old table as changed execute function count_agreed_dates('-1');
