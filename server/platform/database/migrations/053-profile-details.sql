alter table profiles
  add column looking_for text,
  add column children text,
  add column smoking text,
  add column drinking text,
  add column work text not null default '',
  add column height_cm integer,
  -- One line for each of the profile's causes that has one, by cause id.
  add column cause_notes jsonb not null default '{}',
  add column favourite_charity_id uuid references charities,
  add column gifts_from_verified_only boolean not null default false,
  add column distance_unit text not null default 'km' check (distance_unit in ('km', 'mi'));

-- When the member agreed to the use of whom they seek and of their causes.
alter table users add column consented_at timestamptz;

-- Names are shown inside the app's own sentences, which a direction override would reverse.
update profiles set display_name = regexp_replace(display_name, '[\u202a-\u202e\u2066-\u2069]', '', 'g')
where display_name ~ '[\u202a-\u202e\u2066-\u2069]';
