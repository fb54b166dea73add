-- The blocks that members made. `blocks` now holds the pairs of accounts that these keep apart.
create table blocked_people (
  seq bigint generated always as identity primary key,
  blocker_id uuid not null references users on delete cascade,
  -- No foreign key: the block outlasts the account, and then gets an id that leads nowhere.
  blocked_id uuid not null,
  -- Every mailbox that the blocked account has had since.
  mailbox_hashes text[] not null,
  -- From the moment of the block. Null once that account is erased.
  display_name text,
  created_at timestamptz not null,
  unique (blocker_id, blocked_id)
);
create index on blocked_people (blocker_id, seq);
create index on blocked_people (blocked_id);
create index on blocked_people using gin (mailbox_hashes) with (fastupdate = off);

insert into blocked_people (blocker_id, blocked_id, mailbox_hashes, display_name, created_at)
select blocker_id, blocked_id, array_remove(array[mailbox_hash], null), display_name, blocks.created_at
from blocks
join users on users.id = blocked_id
left join profiles on profiles.user_id = blocked_id
order by seq;

alter table blocks drop column seq;

-- For the list of people whom a member can still report.
create index on swipes (swiper_id, created_at);
create index on gifts (sender_id, created_at);
