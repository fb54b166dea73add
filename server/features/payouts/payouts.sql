create trigger payouts_are_append_only before delete or update on payouts
  for each row execute function refuse_change('Payouts are append-only');
create trigger receipts_are_append_only before delete or update on payout_receipts
  for each row execute function refuse_change('Receipts are append-only');
create trigger voids_are_append_only before delete or update on payout_voids
  for each row execute function refuse_change('Voids are append-only');
