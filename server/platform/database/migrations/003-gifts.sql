create table charities (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  name text not null,
  cause text not null,
  description text not null,
  logo_path text not null references media,
  active boolean not null default true
);

-- A charity's tally is the sum of its parts, kept by a trigger. A transaction takes a part that is
-- free, or adds one, and so never waits. With one counter, gifts to a popular charity would queue,
-- and two transactions that each touch two charities would deadlock.
create table tally_parts (
  id bigint generated always as identity primary key,
  charity_id uuid not null references charities,
  credits bigint not null
) with (fillfactor = 50);
create index on tally_parts (charity_id);

-- Gifts and ledger rows outlive an account: erasing one gives it a new, unrelated id.
create table gifts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  sender_id uuid not null references users on update cascade,
  recipient_id uuid not null references users on update cascade,
  client_id text,
  gift_type_id text not null,
  charity_id uuid not null references charities,
  note text,
  credits_spent integer not null check (credits_spent > 0),
  status text not null default 'sent'
    check (status in ('sent', 'accepted', 'declined', 'expired')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  responded_at timestamptz,
  unique (sender_id, client_id),
  check (sender_id <> recipient_id),
  check ((status in ('accepted', 'declined')) = (responded_at is not null))
);
create unique index one_pending_gift_per_pair
  on gifts (least(sender_id, recipient_id), greatest(sender_id, recipient_id))
  where status = 'sent';
-- With what they include, a member's totals by charity and reply rate are read from an index alone.
create index on gifts (sender_id, seq) include (charity_id, credits_spent, status, expires_at);
create index on gifts (recipient_id, created_at) include (expires_at, responded_at);
create index on gifts (sender_id, recipient_id);
create index on gifts (recipient_id, seq);
create index on gifts (recipient_id, seq) where status = 'sent';
create index on gifts (sender_id, expires_at) where status = 'sent';
create index on gifts (expires_at) where status = 'sent';

create function keep_tally() returns trigger language plpgsql as $$
declare
  change integer := case tg_op when 'INSERT' then new.credits_spent else -new.credits_spent end;
begin
  update tally_parts set credits = credits + change
  where id = (
    select id from tally_parts where charity_id = new.charity_id limit 1 for update skip locked
  );
  if not found then
    insert into tally_parts (charity_id, credits) values (new.charity_id, change);
  end if;
  return null;
end $$;
create trigger count_gift after insert on gifts
  for each row when (new.status <> 'expired') execute function keep_tally();
create trigger uncount_gift after update of status on gifts
  for each row when (new.status = 'expired' and old.status = 'sent') execute function keep_tally();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '%', tg_argv[0];
end $$;
create trigger settled_gift_is_final before update of status on gifts
  for each row when (old.status <> 'sent')
  execute function refuse_change('A settled gift cannot change status');

create table credit_ledger (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on update cascade,
  delta integer not null,
  kind text not null
    check (kind in ('pack', 'grant', 'gift', 'gift_refund', 'store_refund', 'refund_reversal')),
  reason text not null generated always as (
    case when kind in ('pack', 'grant') then 'purchase' when kind = 'gift' then 'gift' else 'refund' end
  ) stored,
  gift_id uuid references gifts,
  store_transaction_id text,
  created_at timestamptz not null,
  -- A gift is paid for once and refunded at most once.
  unique (gift_id, kind)
);
create index on credit_ledger (user_id, id);

create function keep_balance() returns trigger language plpgsql as $$
begin
  update users set balance = balance + new.delta where id = new.user_id;
  return null;
end $$;
create trigger keep_balance after insert on credit_ledger
  for each row execute function keep_balance();
create trigger ledger_is_append_only
  before delete or update of delta, kind, gift_id, created_at on credit_ledger
  for each row execute function refuse_change('The ledger is append-only');
