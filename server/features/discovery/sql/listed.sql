-- The one definition of a listed member: someone who appears in Discover and can receive new likes
-- and gifts. Each table has its half, so that its trigger can tell when the answer changes.

create function is_listed(account users) returns boolean
language sql immutable parallel safe
return account.status = 'active' and account.absence <> 'away'
  and account.restricted_at is null and account.suspended_until is null;

create function is_listed(person profiles) returns boolean
language sql immutable parallel safe
return not person.paused and person.has_visible_photo;

create function is_listed(account users, person profiles) returns boolean
language sql immutable parallel safe
return is_listed(account) and is_listed(person);
