import { Type } from 'typebox';
import { PageOf, pageFields, wholeList } from '../../platform/http/paging.js';
import { findCities } from './cities.js';
import { describeArea } from './names.js';
import { City, CityText } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function placeRoutes(api, { scope }) {
  api.get('/cities', {
    schema: {
      summary: 'The likeliest cities for a name, from GeoNames (CC BY 4.0)',
      querystring: Type.Object({ q: CityText, limit: pageFields({ size: 8 }).limit }),
      response: { 200: PageOf(City) },
    },
    async handler({ query }) {
      const cities = await findCities(scope(), query.q, { partial: true });
      return wholeList(
        cities
          .slice(0, query.limit)
          .map((city) => ({ id: String(city.id), name: city.name, ...describeArea(city) })),
      );
    },
  });
}
