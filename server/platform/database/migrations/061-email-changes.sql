-- A warning that is still owed to the address that an account had before.
create table email_change_warnings (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  old_email text not null,
  changed_at timestamptz not null,
  send_at timestamptz not null
);
create index on email_change_warnings (user_id);
