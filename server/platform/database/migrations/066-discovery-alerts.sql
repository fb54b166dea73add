-- Members who asked to be told when their empty Discover has someone in it.
create table discovery_alerts (
  user_id uuid primary key references users on delete cascade,
  -- Whether it had anyone at the last look. A notice goes only when this turns true.
  had_cards boolean not null default false,
  due_at timestamptz not null
);
create index on discovery_alerts (due_at);

-- For the demo's fictional people, who never open the app.
alter table users add column never_away boolean not null default false;
update users set never_away = true where auth_subject like 'sample:%';
