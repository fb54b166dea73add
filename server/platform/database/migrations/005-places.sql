-- Filled from GeoNames, and then indexed, at the first start.
create table cities (
  id integer primary key,
  name text not null,
  region_code text not null,
  country_code text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null
);

-- Every spelling of a city's name, without case, accents or punctuation.
create table city_names (
  name text collate "C" not null,
  city_id integer not null,
  population integer not null,
  is_main boolean not null
);
