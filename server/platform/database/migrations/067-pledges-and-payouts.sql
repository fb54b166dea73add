-- Money is in whole minor units, and a month is a UTC month written as 2030-06.

alter table charities add column website text, add column registration_number text;

-- What the operator gives for each credit. The latest row is in force; an empty one ends pledging.
create table pledges (
  id integer generated always as identity primary key,
  currency text,
  per_credit integer check (per_credit > 0),
  created_at timestamptz not null,
  check (num_nulls(currency, per_credit) in (0, 2))
);

alter table gifts
  -- How many of its credits came from free test purchases, and so pledge nothing.
  add column test_credits integer not null default 0 check (test_credits between 0 and credits_spent),
  add column pledge_id integer,
  add column pledge_currency text,
  add column pledge_amount integer check (pledge_amount > 0),
  add check (num_nulls(pledge_id, pledge_currency, pledge_amount) in (0, 3));

alter table credit_ledger
  -- The part of `delta` that is test credits.
  add column test_delta integer not null default 0
    check (test_delta between least(delta, 0) and greatest(delta, 0)),
  add column grant_reason text;

alter table users
  add column test_balance integer not null default 0,
  add constraint test_balance_within_balance check (test_balance between 0 and balance);

-- The pledges of a month's answered gifts add up in parts, for the same reason as a tally does.
create table pledge_parts (
  id bigint generated always as identity primary key,
  charity_id uuid not null references charities,
  currency text not null,
  month text not null,
  amount bigint not null
) with (fillfactor = 50);
create index on pledge_parts (charity_id, currency, month);

create table payouts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  charity_id uuid not null references charities,
  currency text not null,
  months text[] not null check (cardinality(months) > 0),
  -- What those months owed, and what was paid, which may be more.
  pledged bigint not null check (pledged > 0),
  amount bigint not null,
  paid_on date not null,
  reference text not null,
  note text,
  created_at timestamptz not null,
  check (amount >= pledged)
);
create index on payouts (charity_id, seq);

-- In the database, so that a payout and its proof are written, backed up and restored together.
create table payout_receipts (
  payout_id uuid primary key references payouts,
  content_type text not null check (content_type in ('application/pdf', 'image/jpeg')),
  contents bytea not null
);

create table payout_voids (
  payout_id uuid primary key references payouts,
  reason text not null,
  created_at timestamptz not null
);

-- The key keeps a month from being paid twice. Voiding a payout deletes its rows here.
create table paid_months (
  charity_id uuid not null references charities,
  currency text not null,
  month text not null,
  payout_id uuid not null references payouts,
  primary key (charity_id, currency, month)
);
create index on paid_months (payout_id);

-- Replays the ledger of each member who has made test purchases, to find the test credits that they
-- still hold. The demo's purchases count as paid.
do $$
declare
  member uuid;
  entry record;
  held integer;
  total integer;
  part integer;
begin
  for member in select distinct user_id from store_purchases where sandbox loop
    if (select purpose from installation) = 'demo' then
      update store_purchases set sandbox = false where sandbox;
      exit;
    end if;
    held := 0;
    total := 0;
    for entry in
      select ledger.*, purchase.sandbox
      from credit_ledger ledger
      left join store_purchases purchase on purchase.id = ledger.store_transaction_id
      where ledger.user_id = member order by ledger.id
    loop
      part := case
        when entry.kind = 'gift_refund' then (select test_credits from gifts where id = entry.gift_id)
        when entry.delta > 0 then case when entry.sandbox then entry.delta else 0 end
        when entry.sandbox is false then least(0, total - held + entry.delta)
        else greatest(entry.delta, -held)
      end;
      update credit_ledger set test_delta = part where id = entry.id and part <> 0;
      update gifts set test_credits = -part where id = entry.gift_id and part < 0;
      held := held + part;
      total := total + entry.delta;
    end loop;
    update users set test_balance = held where id = member;
  end loop;
end $$;
