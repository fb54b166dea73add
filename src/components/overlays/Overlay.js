import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../common/theme';
import { ErrorScrollContext } from '../layout/errorScroll';
import { KeyboardAvoider } from '../layout/keyboard';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { webProps } from '../browser/webProps';

/** @import { ReactNode } from 'react' */

/**
 * @typedef {object} OverlayProps
 * @property {string} label
 * @property {() => void} onClose
 * @property {'center' | 'flex-end'} place
 * @property {ReactNode} children
 */

/** @typedef {{ layer: ReactNode } | null} Cover an overlay within another, and what it needs drawn */

const CoverContext = createContext(/** @type {((cover: Cover) => void) | null} */ (null));

/**
 * The dimmed layer under a sheet or dialog. Escape, Android's back and a tap outside all close it.
 * iOS presents one at a time, so to open a second, render it inside the first.
 * @param {OverlayProps & { visible: boolean }} props
 */
export function Overlay({ visible, ...props }) {
  return visible ? <OpenOverlay {...props} /> : null;
}

/** @param {OverlayProps} props */
function OpenOverlay({ label, onClose, place, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [cover, setCover] = useState(/** @type {Cover} */ (null));
  const coverOuter = use(CoverContext);
  // A modal covers every screen, so it is hidden while a notification opens another.
  const isScreenOnTop = useIsFocused();
  // When two modals close together, iOS dismisses only the upper, and the other takes every touch.
  const sharesOuterModal = coverOuter !== null && Platform.OS === 'ios';

  const layer = (
    <View style={StyleSheet.absoluteFill}>
      <KeyboardAvoider
        aria-hidden={Boolean(cover?.layer)}
        inset={insets.bottom}
        style={styles.scrim}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.stage, { justifyContent: place, paddingTop: insets.top + space.xl }]}
        >
          <CoverContext value={setCover}>
            {/* An error in here must not scroll the screen underneath. */}
            <ErrorScrollContext value={null}>{children}</ErrorScrollContext>
          </CoverContext>
          {/* Last, so that the keyboard's focus starts on the content. */}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoider>
      {cover?.layer}
    </View>
  );
  useLayoutEffect(() => {
    coverOuter?.({ layer: sharesOuterModal ? layer : null });
    return () => coverOuter?.(null);
  });
  useAnnouncement(sharesOuterModal ? label : undefined);

  if (sharesOuterModal) return null;
  return (
    <Modal
      visible={isScreenOnTop}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
      {...webProps({ inert: cover !== null })}
    >
      {layer}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: -1 },
}));
