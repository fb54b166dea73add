import { use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { OnlineContext } from '../feedback/OfflineBanner';
import { photoUri, placeholderUri } from './photoUri';

/** @import { StyleProp, ViewStyle } from 'react-native' */

/**
 * A picture from the server or the device, or an icon when there is none to show.
 * @param {object} props
 * @param {string | null | undefined} props.url
 * @param {string} [props.placeholder] the photo's own, shown until it has loaded
 * @param {number} [props.width] in points, if it is narrower than the screen
 * @param {boolean} [props.deferred] shows the placeholder alone, and loads nothing yet
 * @param {() => void} [props.onLoad]
 * @param {() => void} [props.onSettled] once it has loaded or failed
 * @param {number} [props.blurRadius]
 * @param {string} [props.label] without one, screen readers skip it
 * @param {'cover' | 'contain'} [props.fit]
 * @param {import('../basics/Icon').IconName} [props.fallbackIcon]
 * @param {StyleProp<ViewStyle>} props.style its size and shape
 */
export function Photo({
  url,
  placeholder,
  width,
  deferred = false,
  onLoad,
  onSettled,
  blurRadius,
  label,
  fit = 'cover',
  fallbackIcon = 'image-outline',
  style,
}) {
  const styles = useStyles();
  // The URL is kept, not a flag, because a list reuses this component for other pictures.
  const [failedUrl, setFailedUrl] = useState(/** @type {string | null} */ (null));
  // In a browser, a new handler makes the picture load again.
  const markFailed = useCallback(() => setFailedUrl(url ?? null), [url]);
  const latest = useRef({ onLoad, onSettled });
  useEffect(() => void (latest.current = { onLoad, onSettled }));
  const load = useCallback(() => latest.current.onLoad?.(), []);
  const settle = useCallback(() => latest.current.onSettled?.(), []);
  const blur = useMemo(() => placeholder && placeholderUri(placeholder), [placeholder]);
  const online = use(OnlineContext);
  useEffect(() => {
    if (online) setFailedUrl(null);
  }, [online]);

  const isMissing = !url || url === failedUrl;
  const layer = {
    resizeMode: fit,
    accessibilityIgnoresInvertColors: true,
    style: StyleSheet.absoluteFill,
  };
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {blur && !isMissing ? <Image source={{ uri: blur }} {...layer} /> : null}
      {!isMissing && !deferred && (
        <Image
          source={{ uri: photoUri(url, width) }}
          blurRadius={blurRadius}
          onError={markFailed}
          onLoad={load}
          onLoadEnd={settle}
          {...layer}
        />
      )}
      {isMissing && <Icon name={fallbackIcon} size={20} color="textMuted" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
