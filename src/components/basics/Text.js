import { Platform, Text as NativeText } from 'react-native';
import { useTheme } from '../../common/theme';
import { webProps } from '../browser/webProps';

/** @import { TextProps } from 'react-native' */
/** @import { ColorName, TypeName } from '../../common/theme' */

/** @type {Partial<Record<TypeName, number>>} */
const LARGEST_SCALE = { display: 1.4, title: 1.5, heading: 1.8 };

/** A browser lets one long word push a text past its parent, where a phone breaks the word. */
const FITS = Platform.OS === 'web' && /** @type {const} */ ({ maxWidth: '100%' });

/**
 * All text. It follows the system's text size and takes its direction from what it says.
 * @param {TextProps & {
 *   variant?: TypeName,
 *   color?: ColorName,
 *   align?: 'left' | 'center' | 'right',
 *   heading?: 1 | 2 | 3,
 * }} props `heading` is its level in the outline that a screen reader hears
 */
export function Text({ variant = 'body', color = 'text', align, heading, style, ...rest }) {
  const { colors, type } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
      {...(heading && { role: 'heading', ...webProps({ 'aria-level': heading }) })}
      {...rest}
      style={[FITS, type[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
