create trigger store_refunds_are_append_only before delete or update on store_refunds
  for each row execute function refuse_change('Store refunds are append-only');
