import { use, useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { resolveUrl } from '../../utils/network/resolveUrl';
import { Icon } from '../basics/Icon';
import { OnlineContext } from '../feedback/OfflineBanner';

/** @import { StyleProp, ViewStyle } from 'react-native' */

/**
 * A picture from the server or the device, with a quiet stand-in when there is none to show.
 * @param {object} props
 * @param {string | null | undefined} props.url
 * @param {string} [props.label] without one, screen readers skip it
 * @param {'cover' | 'contain'} [props.fit]
 * @param {import('../basics/Icon').IconName} [props.fallbackIcon]
 * @param {StyleProp<ViewStyle>} props.style its size and shape
 */
export function Photo({ url, label, fit = 'cover', fallbackIcon = 'image-outline', style }) {
  const styles = useStyles();
  // The URL is kept, not a flag, because a list reuses this component for other pictures.
  const [failedUrl, setFailedUrl] = useState(/** @type {string | null} */ (null));
  // In a browser, a new handler makes the picture load again.
  const markFailed = useCallback(() => setFailedUrl(url ?? null), [url]);
  const online = use(OnlineContext);
  useEffect(() => {
    if (online) setFailedUrl(null);
  }, [online]);

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {url && url !== failedUrl ? (
        <Image
          source={{ uri: resolveUrl(url) }}
          resizeMode={fit}
          onError={markFailed}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={20} color="textMuted" />
      )}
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
