// Only phones get notifications.

/** @import { PushData, PushDevice } from './types' */

/** @type {() => boolean} */
export const pushAvailable = () => false;

export function startPush() {}

/** @type {() => Promise<boolean>} */
export const hasPushPermission = async () => false;

/** @type {() => Promise<boolean>} */
export const requestPushPermission = async () => false;

/** @type {() => Promise<PushDevice | null>} */
export const getPushDevice = async () => null;

/** @type {(listener: (device: PushDevice) => void) => () => void} */
export const onPushDeviceChange = () => () => {};

export async function deletePushToken() {}

/** @type {() => Promise<PushData | null>} */
export const takeLaunchPush = async () => null;

/** @type {(listener: (data: PushData) => void) => () => void} */
export const onPushTap = () => () => {};
