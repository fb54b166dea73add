-- Great-circle distance by the haversine formula, on the Earth's mean radius.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371.0088::float8 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

create function age_on(birth_date date, today date) returns integer
language sql immutable parallel safe
return date_part('year', age(today::timestamp, birth_date::timestamp))::integer;
