alter table gifts
  -- Why the sender's side ended a gift before it was answered.
  add column withdrawn_for text check (withdrawn_for in ('block', 'store_refund')),
  add column decline_reason text check (decline_reason is null or status = 'declined'),
  -- One of the recipient's cause lines, as it read when the gift was sent.
  add column quote jsonb,
  add column expiry_warned boolean not null default false;
create index on gifts (expires_at) where status = 'sent' and not expiry_warned;

-- A block or a store's refund ended a gift in its own transaction, so the times are equal.
update gifts set withdrawn_for = 'block'
from blocks
where status = 'declined' and blocker_id = sender_id and blocked_id = recipient_id
  and blocks.created_at = responded_at;

update gifts set withdrawn_for = 'store_refund'
from store_refunds refund join store_purchases purchase on purchase.id = refund.purchase_id
where status = 'expired' and purchase.user_id = sender_id and refund.created_at = expires_at;
