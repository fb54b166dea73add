-- A device belongs to a sign-in, so whatever ends that also ends its pushes.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android'))
);

-- Without a row, every kind is on.
create table notification_settings (
  user_id uuid primary key references users on update cascade on delete cascade,
  gifts boolean not null default true,
  matches boolean not null default true,
  messages boolean not null default true,
  reviews boolean not null default true
);

-- A newer push on the same topic replaces one that is still waiting, and gets a new id.
create table push_queue (
  id uuid not null unique default gen_random_uuid(),
  session_id uuid not null references devices on delete cascade,
  topic text not null,
  data jsonb not null,
  attempts integer not null default 0,
  due_at timestamptz not null,
  primary key (session_id, topic)
);
create index on push_queue (due_at);
