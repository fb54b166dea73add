import { version } from '../../../package.json';
import { APP_VERSION, isOutdated } from './version';

test('the app names the version of the package', () => {
  expect(APP_VERSION).toBe(version);
});

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.5', false],
  ['1.1.0', '1.1.0', false],
  ['1.1.0', '1.1.1', true],
  ['1.99.99', '2.0.0', true],
  [undefined, '2.0.0', false],
  ['beta', '2.0.0', false],
])('%s against a minimum of %s is outdated: %s', (have, need, outdated) => {
  expect(isOutdated(have, need)).toBe(outdated);
});
