-- A member's block holds between two mailboxes. These triggers keep `blocks`, the pairs of accounts
-- that must not meet, in step with `blocked_people` and with the accounts that join.

-- The pairs that one entry keeps apart. A chat that was open before two accounts came under it,
-- by a change of address, is left for its members to end.
create function blocked_pairs(entry blocked_people) returns setof blocks
language sql stable as $$
  select entry.blocker_id, id, entry.created_at from users
  where (id = entry.blocked_id or mailbox_hash = any(entry.mailbox_hashes))
    and id <> entry.blocker_id and erased_at is null
    and not exists (
      select from matches
      where (user_a_id, user_b_id) = (least(entry.blocker_id, users.id), greatest(entry.blocker_id, users.id))
        and status = 'active'
    )
$$;

create function apply_block() returns trigger language plpgsql as $$
begin
  insert into blocks select * from blocked_pairs(new) on conflict do nothing;
  return null;
end $$;

create trigger applied after insert or update of mailbox_hashes on blocked_people
  for each row execute function apply_block();

create function lift_block() returns trigger language plpgsql as $$
begin
  delete from blocks using users
  where blocker_id = old.blocker_id and blocked_id = users.id
    and (users.id = old.blocked_id or mailbox_hash = any(old.mailbox_hashes))
    and not exists (
      select from blocked_people other
      where other.blocker_id = old.blocker_id
        and (other.blocked_id = users.id or users.mailbox_hash = any(other.mailbox_hashes))
    );
  return null;
end $$;

create trigger lifted after delete on blocked_people for each row execute function lift_block();

create function inherit_blocks() returns trigger language plpgsql as $$
begin
  update blocked_people set mailbox_hashes = mailbox_hashes || new.mailbox_hash
  where blocked_id = new.id and new.mailbox_hash <> all(mailbox_hashes);

  insert into blocks
  select pair.* from blocked_people entry, blocked_pairs(entry) pair
  where entry.mailbox_hashes @> array[new.mailbox_hash] and pair.blocked_id = new.id
  on conflict do nothing;

  insert into blocked_people (blocker_id, blocked_id, mailbox_hashes, display_name, created_at)
  select new.id, blocked_id, mailbox_hashes, display_name, entry.created_at
  from users join blocked_people entry on blocker_id = users.id
  where mailbox_hash = new.mailbox_hash and users.id <> new.id and blocked_id <> new.id
  order by seq
  on conflict do nothing;
  return null;
end $$;

create trigger inherits_blocks after insert or update of mailbox_hash on users
  for each row when (new.mailbox_hash is not null) execute function inherit_blocks();

create function forget_blocked_account() returns trigger language plpgsql as $$
begin
  update blocked_people set blocked_id = gen_random_uuid(), display_name = null
  where blocked_id = old.id;
  return null;
end $$;

create trigger forgets_blocked_account after update of erased_at on users
  for each row execute function forget_blocked_account();
