-- For a trigger that makes a table or column read-only. Its argument is the error message.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '%', tg_argv[0];
end $$;
