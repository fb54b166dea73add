create table sign_in_nonces (nonce text primary key, expires_at timestamptz not null);

-- Kept only so that it can be revoked when the account is deleted, as Apple requires.
create table apple_tokens (
  user_id uuid primary key references users on update cascade on delete cascade,
  sealed_token text not null,
  failures integer not null default 0,
  retry_at timestamptz
);
