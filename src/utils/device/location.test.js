import { geolocation, permissions } from '../../../jest/fakes';
import { locate } from './location';

test('asks once and gives the position', async () => {
  geolocation.position = { lat: 48.85, lng: 2.35 };
  expect(await locate()).toEqual({ status: 'found', lat: 48.85, lng: 2.35 });
  expect(permissions.prompts).toEqual(['location']);
});

test('a refusal is an answer, not an error', async () => {
  permissions.refuse('location');
  expect(await locate()).toEqual({ status: 'denied' });
});

test('having no fix is told apart from a refusal', async () => {
  geolocation.position = null;
  expect(await locate()).toEqual({ status: 'unavailable' });
});
