create table notices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  -- The other member, if it concerns one. Their name is looked up each time that it is shown.
  about_id uuid references users on update cascade,
  details jsonb not null,
  created_at timestamptz not null,
  seen_at timestamptz,
  -- When its push and its mail are due. Null once sent or no longer wanted.
  push_at timestamptz,
  mail_at timestamptz
);
create index on notices (user_id, seq);
create index on notices (about_id) where about_id is not null;
create index on notices (created_at);
create index on notices (push_at) where push_at is not null;
create index on notices (mail_at) where mail_at is not null;
create index on notices (user_id) where mail_at is not null;
-- One notice stands for all of a chat's unread messages.
create unique index on notices (user_id, (details->>'matchId')) where kind = 'message';

delete from push_queue;
alter table push_queue
  drop column topic,
  drop column data,
  add column notice_id uuid not null references notices on delete cascade,
  add primary key (notice_id, session_id);
create index on push_queue (session_id);

alter table notification_settings
  add column switched_off text[] not null default '{}',
  add column mailed_at timestamptz;
update notification_settings set switched_off = array_remove(array[
  case when not gifts then 'gifts' end,
  case when not matches then 'matches' end,
  case when not messages then 'messages' end,
  case when not reviews then 'reviews' end
], null);
alter table notification_settings
  drop column gifts, drop column matches, drop column messages, drop column reviews;

alter table matches
  -- Whether each side has opened the chat. Matches from before this column count as opened.
  add column opened_a boolean not null default true,
  add column opened_b boolean not null default true,
  -- Since when each side has had unread messages that no notice covers yet.
  add column unread_since_a timestamptz,
  add column unread_since_b timestamptz;
alter table matches alter opened_a set default false, alter opened_b set default false;
create index on matches (least(unread_since_a, unread_since_b))
  where least(unread_since_a, unread_since_b) is not null;
