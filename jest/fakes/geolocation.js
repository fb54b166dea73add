import { ask, isGranted } from './permissions';
import { controls, emitterMethods } from './support';

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

/** Set `position` to `{ lat, lng }`, or to null for a phone that gets no fix. */
export const geolocation = controls(() => ({ position: { lat: 51.5072, lng: -0.1276 } }));

let configuration = {};

export const geolocationModule = {
  ...emitterMethods,
  setConfiguration(next) {
    configuration = next;
  },
  async getCurrentPosition(_options, onFix, onError) {
    const allowed = configuration.skipPermissionRequests ? isGranted('location') : ask('location');
    const { position } = geolocation;
    if (!allowed) onError({ code: PERMISSION_DENIED, PERMISSION_DENIED, TIMEOUT });
    else if (!position) onError({ code: TIMEOUT, PERMISSION_DENIED, TIMEOUT });
    else onFix({ coords: { latitude: position.lat, longitude: position.lng, accuracy: 100 } });
  },
};
