import { Type } from 'typebox';
import { PageOf, pageFields, wholeList } from '../../platform/http/paging.js';
import { Nullable } from '../../platform/http/schemas.js';
import { findCities } from './cities.js';
import { describeArea } from './names.js';

export const CityText = Type.String({ maxLength: 200 });

const City = Type.Object({
  id: Type.String(),
  name: Type.String(),
  region: Nullable(Type.String()),
  country: Type.String(),
});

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
