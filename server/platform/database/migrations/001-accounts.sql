-- Times are written from the server's clock, never from now(), so that the clock can be injected.

create table users (
  id uuid primary key default gen_random_uuid(),
  -- A short stand-in for the id, for Discover's tables. It never leaves the database.
  number integer generated always as identity unique,
  -- "email:<address>", "apple:<sub>" or "google:<sub>". Null once the account is deleted.
  auth_subject text unique,
  -- A keyed hash of the subject, so that a deleted account can still be barred.
  subject_hash text,
  email text,
  role text not null default 'member' check (role in ('member', 'moderator')),
  status text not null default 'active' check (status in ('active', 'blocked', 'deleted')),
  -- The sum of the member's ledger, kept by a trigger.
  balance integer not null default 0 check (balance >= 0),
  created_at timestamptz not null,
  terms_accepted_at timestamptz not null,
  last_active_at timestamptz not null
) with (fillfactor = 90);
create index on users (email);
create index on users (email) where role = 'moderator';

create table barred_subjects (subject_hash text primary key);

-- One sign-in on one device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The refresh token presented last. It and its successors are the only valid ones.
  presented_hash text,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_hash text,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id);
create index on refresh_tokens (expires_at);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  email_hash text not null,
  code_hash text not null,
  -- Null for a long code, which wrong guesses must not use up.
  tries_left integer,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (email_hash, created_at);

create table wrong_guesses (email_hash text not null, created_at timestamptz not null);
create index on wrong_guesses (email_hash, created_at);

create table job_runs (name text primary key, due_at timestamptz not null);
