import { CommonActions, getStateFromPath } from '@react-navigation/native';

/**
 * Opens the screen that has this address, or returns to it if it is open already.
 * @param {{ dispatch: (action: CommonActions.Action) => void }} navigation
 * @param {string} path
 * @param {Parameters<typeof getStateFromPath>[1]} addresses
 * @returns {boolean} false if this version of the app has no such screen
 */
export function openPath(navigation, path, addresses) {
  const route = getStateFromPath(path, addresses)?.routes.at(-1);
  if (!route) return false;
  const tab = route.state?.routes.at(-1);
  const params = tab ? { screen: tab.name, params: tab.params } : route.params;
  navigation.dispatch(CommonActions.navigate(route.name, params, { pop: true }));
  return true;
}
