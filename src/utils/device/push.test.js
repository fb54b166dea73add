import { Platform } from 'react-native';
import { firebase, messaging, permissions, system } from '../../../jest/fakes';
import * as push from './push';

beforeEach(() => push.startPush());

test('permission is asked for, not assumed', async () => {
  expect(await push.hasPushPermission()).toBe(false);
  expect(await push.requestPushPermission()).toBe(true);
  expect(permissions.prompts).toEqual(['notifications']);
});

test('a refusal is reported as one', async () => {
  permissions.refuse('notifications');
  expect(await push.requestPushPermission()).toBe(false);
});

test('Android before 13 needs no prompt', async () => {
  system.androidVersion = 32;
  expect(await push.requestPushPermission()).toBe(true);
  expect(permissions.prompts).toEqual(Platform.OS === 'android' ? [] : ['notifications']);
});

test('the token is followed as it changes, and deleting it gives a new one', async () => {
  expect(await push.getPushDevice()).toEqual({ token: messaging.token, platform: Platform.OS });
  const listener = jest.fn();
  const stop = push.onPushDeviceChange(listener);
  messaging.rotateToken();
  const rotated = messaging.token;
  stop();
  await push.deletePushToken();

  expect(listener.mock.calls).toEqual([[{ token: rotated, platform: Platform.OS }]]);
  expect((await push.getPushDevice()).token).not.toBe(rotated);
});

test('taps that lead to a screen are passed on', () => {
  const listener = jest.fn();
  push.onPushTap(listener);
  [{ path: '/matches/m1' }, { kind: 'campaign' }, undefined].forEach(messaging.tap);
  expect(listener.mock.calls).toEqual([[{ path: '/matches/m1' }]]);
});

test('the tap that launched the app is handed over once', async () => {
  messaging.launchFrom({ path: '/gifts' });
  expect(await push.takeLaunchPush()).toEqual({ path: '/gifts' });
  expect(await push.takeLaunchPush()).toBeNull();
});

test('a later tap is not mistaken for the one that launched the app', async () => {
  expect(await push.takeLaunchPush()).toBeNull();
  messaging.tap({ path: '/gifts' });
  expect(await push.takeLaunchPush()).toBeNull();
});

test('without Firebase’s files nothing is asked and nothing throws', async () => {
  firebase.configured = false;
  push.onPushTap(jest.fn())();
  push.onPushDeviceChange(jest.fn())();
  await push.deletePushToken();

  expect(await push.requestPushPermission()).toBe(false);
  expect(await push.hasPushPermission()).toBe(false);
  expect(await push.getPushDevice()).toBeNull();
  expect(await push.takeLaunchPush()).toBeNull();
  expect(permissions.prompts).toEqual([]);
});
