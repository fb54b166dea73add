import { Platform } from 'react-native';

/**
 * Props that only react-native-web understands, to spread onto an element. Phones get none.
 * @param {Record<string, unknown>} props
 * @returns {{}}
 */
export function webProps(props) {
  return Platform.OS === 'web' ? props : {};
}
