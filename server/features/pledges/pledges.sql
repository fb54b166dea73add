create trigger pledges_are_append_only before delete or update on pledges
  for each row execute function refuse_change('Pledges are append-only');

create trigger gift_keeps_its_pledge
  before update of test_credits, pledge_id, pledge_currency, pledge_amount on gifts
  for each row execute function refuse_change('A gift keeps the pledge that it was sent under');

create function month_of(moment timestamptz) returns text
language sql stable parallel safe
return to_char(moment at time zone 'UTC', 'YYYY-MM');

-- Adds a gift's pledge, once it is answered, to what its charity is owed for that month.
create function count_pledge() returns trigger language plpgsql as $$
declare
  answered_in text := month_of(new.responded_at);
begin
  update pledge_parts set amount = amount + new.pledge_amount
  where id = (
    select id from pledge_parts
    where charity_id = new.charity_id and currency = new.pledge_currency and month = answered_in
    limit 1 for update skip locked
  );
  if not found then
    insert into pledge_parts (charity_id, currency, month, amount)
    values (new.charity_id, new.pledge_currency, answered_in, new.pledge_amount);
  end if;
  return null;
end $$;
create trigger count_pledge after insert or update of status on gifts
  for each row when (new.responded_at is not null and new.pledge_amount is not null)
  execute function count_pledge();
