-- One row for each transaction that a store has told us of, whether or not it was granted. The
-- receipt is not kept: it names the buyer's account, which must not outlive the account.
create table store_purchases (
  -- "ios:<environment>:<transaction id>" or "android:<hash of the purchase token>".
  id text primary key,
  -- How much of the price the store says it has paid back, and when it signed that.
  refunded_share double precision not null default 0 check (refunded_share between 0 and 1),
  refund_as_of timestamptz,
  -- These four are set together, by the grant.
  user_id uuid references users on update cascade,
  credits integer check (credits > 0),
  sandbox boolean,
  granted_at timestamptz,
  check (num_nulls(user_id, credits, sandbox, granted_at) in (0, 4))
);
create index on store_purchases (user_id);
create index on store_purchases (granted_at) where sandbox;

-- What each refund of a granted purchase claimed, and how much of that the balance covered. A
-- reversal is a row of negative amounts, so that a past month's statement never changes.
create table store_refunds (
  id bigint generated always as identity primary key,
  purchase_id text not null references store_purchases,
  claimed integer not null check (claimed <> 0),
  taken integer not null check (taken between least(claimed, 0) and greatest(claimed, 0)),
  created_at timestamptz not null
);
create index on store_refunds (purchase_id);
create index on store_refunds (created_at);
create trigger store_refunds_are_append_only before delete or update on store_refunds
  for each row execute function refuse_change('Store refunds are append-only');

-- How far each store's history has been read.
create table store_catch_ups (platform text primary key, read_until timestamptz not null);

create unique index one_grant_per_purchase on credit_ledger (store_transaction_id)
  where kind = 'pack';

-- The monthly statement reads this alone.
create index on gifts (responded_at) include (charity_id, credits_spent)
  where responded_at is not null;
