import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../common/strings/common';
import { makeStyles, size, space } from '../../common/theme';
import { Appear } from '../basics/Appear';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from './Overlay';
import { Text } from '../basics/Text';
import { ErrorScrollContext, useErrorScroll } from '../layout/errorScroll';
import { useScrollEdge } from '../layout/useScrollEdge';

/** @import { ReactNode } from 'react' */

/**
 * A panel that rises from the bottom, or floats in the middle of a wide window. Its content mounts
 * afresh each time that it opens.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {ReactNode} props.children
 * @param {ReactNode} [props.footer]
 * @param {boolean} [props.padded] false for a menu of rows
 */
export function Sheet({ visible, title, onClose, children, footer, padded = true }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > size.column + 2 * space.xxxl;
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      place={floats ? 'center' : 'flex-end'}
    >
      <Appear
        from={80}
        style={[styles.sheet, floats ? styles.floating : { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text variant="heading" heading={2} align="left" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
        </View>
        <Body padded={padded} footer={footer}>
          {children}
        </Body>
      </Appear>
    </Overlay>
  );
}

/** @param {{ padded: boolean, children: ReactNode, footer: ReactNode }} props */
function Body({ padded, children, footer }) {
  const styles = useStyles();
  const errors = useErrorScroll();
  return (
    <>
      <ScrollView
        ref={errors.scroller}
        {...useScrollEdge(errors.onScroll)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padded && styles.padded]}
      >
        <ErrorScrollContext value={errors.track}>{children}</ErrorScrollContext>
      </ScrollView>
      {footer && (
        <View {...errors.footerProps} style={styles.footer}>
          {footer}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  floating: { marginBottom: space.xl, borderRadius: radius.xl },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingStart: space.lg },
  title: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: space.lg },
  padded: { paddingHorizontal: space.lg, gap: space.lg },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
