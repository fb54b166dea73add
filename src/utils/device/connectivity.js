import NetInfo from '@react-native-community/netinfo';

// The app asks its own server whether it is reachable, so no third party needs to be pinged.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports whether the device has a network, as that changes.
 * @param {(connected: boolean) => void} onChange
 * @returns {() => void} stops watching
 */
export function watchConnectivity(onChange) {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
