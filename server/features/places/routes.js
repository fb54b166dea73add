import { Type } from 'typebox';
import { PageOf, pageFields, pageOfList } from '../../platform/http/paging.js';
import { countryName } from './areas.js';
import { findCities } from './cities.js';
import { City, CityText } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function placeRoutes(api, { scope }) {
  api.get('/cities', {
    schema: {
      summary: 'The likeliest cities for a name, from GeoNames (CC BY 4.0)',
      querystring: Type.Object({ q: CityText, ...pageFields({ size: 8 }) }),
      response: { 200: PageOf(City) },
    },
    async handler({ query }) {
      const cities = await findCities(scope(), query.q, { partial: true });
      const { items, nextCursor } = pageOfList(cities, query);
      return {
        items: items.map((city) => ({
          id: String(city.id),
          name: city.name,
          region: city.region,
          country: countryName(city.countryCode),
        })),
        nextCursor,
      };
    },
  });
}
