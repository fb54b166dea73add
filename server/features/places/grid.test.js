import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { snap } from './grid.js';

const EARTH_KM = 6371.0088;
const RADIAN = Math.PI / 180;
const between = (min, max) => fc.double({ min, max, noNaN: true });
const positions = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const options = { seed: 1, numRuns: 5000 };

function vector({ lat, lng }) {
  const flat = Math.cos(lat * RADIAN);
  return [flat * Math.cos(lng * RADIAN), flat * Math.sin(lng * RADIAN), Math.sin(lat * RADIAN)];
}

function kilometres(from, to) {
  const [a, b] = [vector(from), vector(to)];
  return 2 * EARTH_KM * Math.asin(Math.hypot(...a.map((value, i) => value - b[i])) / 2);
}

test('snapping moves a point by under 480 m, so 5 km still rounds to 5 km', () => {
  const inhabited = positions.filter(({ lat }) => Math.abs(lat) < 89.9);
  fc.assert(
    fc.property(inhabited, (point) => kilometres(point, snap(point)) < 0.48),
    options,
  );
});

test('a snapped point is a valid position that stays where it is', () => {
  const property = fc.property(positions, (point) => {
    const snapped = snap(point);
    assert.ok(Math.abs(snapped.lat) <= 90 && Math.abs(snapped.lng) <= 180);
    assert.deepEqual(snap(snapped), snapped);
  });
  fc.assert(property, options);
});

test('cells are about 667 m wide at any latitude', () => {
  for (const lat of [0, 45, 78]) {
    const cells = new Set(Array.from({ length: 5000 }, (_, i) => snap({ lat, lng: i / 5000 }).lng));
    const [west, east] = [...cells];
    assert.ok(Math.abs(kilometres({ lat, lng: west }, { lat, lng: east }) - 0.6672) < 0.002);
  }
});
