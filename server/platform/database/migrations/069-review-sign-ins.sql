-- A standing code for an app store's reviewer, who cannot read our mail.
create table review_sign_ins (
  email text primary key,
  code_hash text not null,
  expires_at timestamptz not null
);
