-- A table's foreign key to users says what erasing a member does to its rows. With "on delete
-- cascade" they go. With "on update cascade" alone they stay, under a new id that leads nowhere.
create function anonymise_user(member uuid, erased timestamptz) returns void language plpgsql as $$
declare
  link record;
begin
  for link in
    select conrelid::regclass as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass and confdeltype = 'c'
  loop
    execute format('delete from %s where %I = $1', link.table_name, link.column_name) using member;
  end loop;
  update users
  set id = gen_random_uuid(), number = default, erased_at = erased, deleted_at = null, consented_at = null,
    created_at = erased, terms_accepted_at = erased, last_active_at = erased
  where id = member;
end $$;
