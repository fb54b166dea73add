export const recorderStrings = {
  shutter: {
    idle: 'Start recording',
    failed: 'Start recording',
    counting: 'Cancel the countdown',
    recording: 'Stop recording',
  },
  recording: 'Recording',
  flip: 'Switch camera',
  upTo: (/** @type {number} */ seconds) => `Up to ${seconds} seconds`,
  left: (/** @type {string} */ time) => `${time} left`,
  failed: 'That take didn’t record. Try again.',
  camera: 'camera',
  cameraAndMicrophone: 'camera and microphone',
  allow: (/** @type {string} */ needs) => `Allow the ${needs}`,
  allowInSettings: (/** @type {string} */ needs) =>
    `Turn on the ${needs} for this app in Settings, then come back.`,
  allowInBrowser: (/** @type {string} */ needs) =>
    `Select the icon at the start of your browser’s address bar, allow the ${needs} for this site, then try again.`,
  openSettings: 'Open settings',
  unavailableTitle: 'The camera didn’t start',
  unavailableMessage: (/** @type {string} */ needs) =>
    `Check that this device has a ${needs}, and that no other app is using it.`,
};
