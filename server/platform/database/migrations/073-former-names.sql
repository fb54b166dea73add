-- Someone who was blocked or unmatched goes on seeing the name from that moment.
create table former_names (
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  display_name text not null,
  replaced_at timestamptz not null,
  primary key (user_id, replaced_at, seq)
);
