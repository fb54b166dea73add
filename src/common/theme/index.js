import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import { radius, shadow, size, space, type } from './tokens';
import { useIsDark } from './useIsDark';

/** @typedef {import('./colors').ColorName} ColorName */
/** @typedef {import('./tokens').TypeName} TypeName */

export { radius, shadow, size, space, type };

const light = { dark: false, colors: lightColors, radius, shadow, size, space, type };
const dark = { ...light, dark: true, colors: darkColors };

/** @typedef {typeof light} Theme */

/** The light or dark theme, as the system is set. */
export function useTheme() {
  return useIsDark() ? dark : light;
}

/**
 * Makes a hook that gives a style sheet for the current theme. Each sheet is built once.
 * @template {StyleSheet.NamedStyles<Styles>} Styles
 * @param {(theme: Theme) => Styles} describe
 * @returns {() => Styles}
 */
export function makeStyles(describe) {
  /** @type {{ light?: Styles, dark?: Styles }} */
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(describe(theme)));
  };
}
