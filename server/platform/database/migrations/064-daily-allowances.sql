-- Unlogged, so that counting a page of Discover waits for no disk. A crash starts the day afresh.
create unlogged table daily_allowances (
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('cards', 'likes')),
  used integer not null,
  renews_at timestamptz not null,
  primary key (user_id, kind)
) with (fillfactor = 70);
