-- The geometry of Discover's search: boxes around a viewer, and the rings between them.

-- Whole bands, between two longitudes in millionths of a degree. East is exclusive.
create type discovery_box as (first_band integer, last_band integer, west integer, east integer);

-- A box around all that is shown as radius_km away or less, in the bands of lists of cause_count
-- causes. It may run past 180 degrees, but is never more than 360 wide.
create function discovery_box_around(lat float8, lng float8, cause_count integer, radius_km integer)
returns discovery_box language plpgsql immutable as $$
declare
  -- Distances round to whole kilometres. A degree is a little over 111.19 km.
  half_height constant float8 := (radius_km + 0.501::float8) / 111.19::float8;
  half_width constant integer := case
    -- Around a pole, every longitude is near.
    when abs(lat) + half_height >= 90 then 180000000
    else microdegrees(asind(least(1, sind(half_height) / cosd(lat)))) + 2
  end;
begin
  return (
    discovery_band(cause_count, microdegrees(lat - half_height)),
    discovery_band(cause_count, microdegrees(lat + half_height)),
    microdegrees(lng) - half_width,
    microdegrees(lng) + half_width
  );
end $$;

-- What a box holds outside a smaller one, or all of it if that is null.
create function discovery_ring(whole discovery_box, hole discovery_box) returns discovery_box[]
language plpgsql immutable as $$
declare
  turn constant integer := 360000000;
  parts discovery_box[] := array[whole];
  part discovery_box;
  shift integer;
begin
  if hole is not null then
    -- South, north, west and east of the hole.
    parts := array[
      (whole.first_band, hole.first_band - 1, whole.west, whole.east),
      (hole.last_band + 1, whole.last_band, whole.west, whole.east),
      (hole.first_band, hole.last_band, whole.west, hole.west),
      (hole.first_band, hole.last_band, hole.east, whole.east)
    ];
  end if;
  foreach part in array parts loop
    -- What runs past the antimeridian is found one turn of the Earth back.
    shift := case when part.west <= -180000000 then turn when part.east > 180000000 then -turn end;
    continue when shift is null;
    parts := parts
      || (part.first_band, part.last_band, part.west + shift, part.east + shift)::discovery_box;
  end loop;
  return parts;
end $$;
