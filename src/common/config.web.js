/** @type {typeof import('./config').SERVER_URL} */
export const SERVER_URL = location.origin;

// Navigation rewrites the address, so the key of a demo started with `--host` is kept for reloads.
const keyInAddress = new URLSearchParams(location.search).get('key');
if (keyInAddress) sessionStorage.setItem('demoKey', keyInAddress);

/** @type {typeof import('./config').DEMO_KEY} */
export const DEMO_KEY = sessionStorage.getItem('demoKey');
