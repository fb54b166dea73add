import { Platform } from 'react-native';

test('each project runs as its own platform', () => {
  expect(Platform.OS).toBe(globalThis.PROJECT_PLATFORM);
});
