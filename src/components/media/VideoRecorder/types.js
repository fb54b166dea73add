// What the viewfinder and its `.web.js` twin agree on.

/** @import { LocalFile } from '../../../utils/device/localFile' */

/** @typedef {'starting' | 'ready' | 'denied' | 'unavailable'} CameraStatus */

/**
 * @typedef {object} Take
 * @property {() => void} stop safe to repeat
 * @property {Promise<LocalFile>} file once it has stopped, for whatever reason
 */

/** @typedef {{ record: (maxSeconds: number) => Take }} ViewfinderHandle */

/**
 * @typedef {object} ViewfinderProps
 * @property {boolean} active false releases the camera
 * @property {'front' | 'back'} facing
 * @property {boolean} withSound
 * @property {(status: CameraStatus) => void} onStatus keeps its identity
 * @property {import('react').Ref<ViewfinderHandle>} ref
 */

export {};
