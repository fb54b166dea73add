import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../common/theme';
import { KeyboardAvoider } from './keyboard';
import { webProps } from './webProps';

/** Tells the overlay around this one, if any, that it is covered. */
const CoverContext = createContext((/** @type {boolean} */ _covered) => {});

/**
 * The dimmed layer under a sheet or dialog. Escape, Android's back and a tap outside all close it.
 * iOS presents one at a time, so to open a second, render it inside the first.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.label
 * @param {() => void} props.onClose
 * @param {'center' | 'flex-end'} props.place
 * @param {import('react').ReactNode} props.children
 */
export function Overlay({ visible, label, onClose, place, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [covered, setCovered] = useState(false);
  const coverOuter = use(CoverContext);
  useLayoutEffect(() => {
    if (!visible) return undefined;
    coverOuter(true);
    return () => coverOuter(false);
  }, [visible, coverOuter]);

  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
      {...webProps({ inert: covered })}
    >
      <KeyboardAvoider inset={insets.bottom} style={styles.scrim}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.stage, { justifyContent: place, paddingTop: insets.top + space.xl }]}
        >
          <CoverContext value={setCovered}>{children}</CoverContext>
          {/* Last, so that the keyboard's focus starts on the content. */}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: -1 },
}));
