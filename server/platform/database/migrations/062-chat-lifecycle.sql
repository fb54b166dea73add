-- Who owes a first reply in a chat. The row stays after its reminder, so that there is only one.
create table reply_reminders (
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null,
  due_at timestamptz,
  primary key (match_id, user_id)
);
create index on reply_reminders (due_at) where due_at is not null;

-- True while nothing but an account block keeps the match closed.
alter table matches add column restorable boolean not null default false;
update matches set restorable = true
from decisions
where action = 'account blocked' and user_id in (user_a_id, user_b_id)
  and decisions.created_at = closed_at;

-- Closed chats whose messages are still to be erased.
create index on matches (closed_at) where closed_at is not null and last_seq > 0;
