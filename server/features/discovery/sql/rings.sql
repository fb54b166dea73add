-- The geometry of Discover's search: boxes around a viewer, and the rings between them.

-- Whole bands, between two longitudes in millionths of a degree. East is exclusive.
create type discovery_box as (first_band integer, last_band integer, west integer, east integer);

-- A box that holds everyone whose distance rounds to radius_km or less, in the bands that lists of
-- cause_count causes use. It may run past 180 degrees, but is never more than 360 wide.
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

-- The boxes that cover the outer box but not the inner one, which may be null.
create function discovery_ring(outer_box discovery_box, inner_box discovery_box)
returns discovery_box[] language plpgsql immutable as $$
declare
  full_circle constant integer := 360000000;
  parts discovery_box[] := array[outer_box];
  part discovery_box;
  shift integer;
begin
  if inner_box is not null then
    -- South, north, west and east of the inner box.
    parts := array[
      (outer_box.first_band, inner_box.first_band - 1, outer_box.west, outer_box.east),
      (inner_box.last_band + 1, outer_box.last_band, outer_box.west, outer_box.east),
      (inner_box.first_band, inner_box.last_band, outer_box.west, inner_box.west),
      (inner_box.first_band, inner_box.last_band, inner_box.east, outer_box.east)
    ];
  end if;
  foreach part in array parts loop
    -- A box that crosses the antimeridian gets a copy, shifted by 360 degrees, for the other side.
    shift := case
      when part.west <= -180000000 then full_circle
      when part.east > 180000000 then -full_circle
    end;
    continue when shift is null;
    parts := parts
      || (part.first_band, part.last_band, part.west + shift, part.east + shift)::discovery_box;
  end loop;
  return parts;
end $$;
