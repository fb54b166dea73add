-- Joining again on the same mailbox does not shake off a restriction.
create function inherit_restriction() returns trigger language plpgsql as $$
begin
  new.restricted_at := coalesce(
    new.restricted_at,
    (select min(restricted_at) from users where mailbox_hash = new.mailbox_hash)
  );
  return new;
end $$;

create trigger inherits_restriction before insert on users
  for each row when (new.mailbox_hash is not null) execute function inherit_restriction();
