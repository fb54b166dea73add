create function is_barred(account users) returns boolean
language sql stable
return account.status <> 'active' and exists (
  select from barred_subjects bar
  where bar.subject_hash = account.subject_hash or bar.mailbox_hash = account.mailbox_hash
);

create function index_photo_hash() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into photo_hash_keys select unnest(new.keys), new.id;
  else
    delete from photo_hash_keys where key = any(old.keys) and hash_id = old.id;
  end if;
  return null;
end $$;

create trigger index_photo_hash after insert or delete on photo_hashes
  for each row execute function index_photo_hash();

-- A look's hashes go with its last photo, unless it is banned.
create function forget_look() returns trigger language plpgsql as $$
begin
  -- The lock that a new photo takes to join a look.
  perform pg_advisory_xact_lock(hashtextextended('photo looks', 0));
  insert into photo_bans
  select old.path, old.look_id, 'blocked_account' from users
  where id = old.owner_id and is_barred(users)
  on conflict do nothing;

  delete from photo_hashes
  where look_id = old.look_id
    and not exists (select from media where look_id = old.look_id)
    and not exists (select from photo_bans where look_id = old.look_id);
  return null;
end $$;

create trigger forget_look after delete on media
  for each row when (old.look_id is not null) execute function forget_look();
