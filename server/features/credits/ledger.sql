-- Keeps users.balance and test_balance equal to the sums of the member's ledger.
create function keep_balance() returns trigger language plpgsql as $$
begin
  update users set balance = balance + new.delta, test_balance = test_balance + new.test_delta
  where id = new.user_id;
  return null;
end $$;
create trigger keep_balance after insert on credit_ledger
  for each row execute function keep_balance();
create trigger ledger_is_append_only
  before delete or update of delta, test_delta, kind, gift_id, created_at on credit_ledger
  for each row execute function refuse_change('The ledger is append-only');
