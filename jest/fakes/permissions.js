import { controls } from './support';

const ANDROID_NAMES = {
  'android.permission.ACCESS_COARSE_LOCATION': 'location',
  'android.permission.CAMERA': 'camera',
  'android.permission.POST_NOTIFICATIONS': 'notifications',
  'android.permission.RECORD_AUDIO': 'microphone',
};

/** Covers 'location', 'photos', 'camera', 'microphone' and 'notifications'. Prompts are accepted. */
export const permissions = controls(() => ({ status: {}, refused: new Set(), prompts: [] }), {
  /** The member will say no when asked. */
  refuse: (name) => void permissions.refused.add(name),
  /** Sets a permission as the system's settings would: 'granted' or 'denied'. */
  set(name, status) {
    permissions.status[name] = status;
  },
});

export const isGranted = (name) => permissions.status[name] === 'granted';

/** Prompts once; afterwards the answer stands. */
export function ask(name) {
  if (!permissions.status[name]) {
    permissions.prompts.push(name);
    permissions.set(name, permissions.refused.has(name) ? 'denied' : 'granted');
  }
  return isGranted(name);
}

export const permissionsModule = {
  checkPermission: async (id) => isGranted(ANDROID_NAMES[id]),
  // Android refuses, without a prompt, a permission that the manifest does not declare.
  requestPermission: async (id) =>
    id in ANDROID_NAMES && ask(ANDROID_NAMES[id]) ? 'granted' : 'denied',
  shouldShowRequestPermissionRationale: async () => false,
};
