create trigger settled_gift_is_final before update of status on gifts
  for each row when (old.status <> 'sent')
  execute function refuse_change('A settled gift cannot change status');
