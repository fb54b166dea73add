-- Keeps each charity's tally, in tally_parts, equal to its gifts that have not expired.
create function keep_tally() returns trigger language plpgsql as $$
declare
  change integer := case tg_op when 'INSERT' then new.credits_spent else -new.credits_spent end;
begin
  update tally_parts set credits = credits + change
  where id = (
    select id from tally_parts where charity_id = new.charity_id limit 1 for update skip locked
  );
  if not found then
    insert into tally_parts (charity_id, credits) values (new.charity_id, change);
  end if;
  return null;
end $$;
create trigger count_gift after insert on gifts
  for each row when (new.status <> 'expired') execute function keep_tally();
create trigger uncount_gift after update of status on gifts
  for each row when (new.status = 'expired' and old.status = 'sent') execute function keep_tally();
