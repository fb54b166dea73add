import { createRequire } from 'node:module';
import { iso1A2Code } from '@rapideditor/country-coder';
import { feature } from 'topojson-client';
import whichPolygon from 'which-polygon';

/** @import { FeatureCollection, MultiPolygon } from 'geojson' */

// Many cities of the United States face another across a state line, so its states have outlines.
const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');
const stateAt = whichPolygon(
  /** @type {FeatureCollection<MultiPolygon, { name: string }>} */ (
    /** @type {unknown} */ (feature(atlas, atlas.objects.states))
  ),
);

/**
 * The country's code and the region's name at a position, where their outlines are known.
 * @param {import('./grid.js').Position} position
 */
export function areaAt({ lat, lng }) {
  const country = iso1A2Code([lng, lat], { level: 'territory' });
  return { country, region: (country === 'US' && stateAt([lng, lat])?.name) || null };
}
