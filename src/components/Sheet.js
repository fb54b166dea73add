import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../common/strings/common';
import { makeStyles } from '../common/theme';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */

/**
 * A panel that rises from the bottom. Its content mounts afresh each time that it opens.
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
  return (
    <Overlay visible={visible} label={title} onClose={onClose} place="flex-end">
      <Appear from={80} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text variant="heading" heading={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padded && styles.padded]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Appear>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingStart: space.lg },
  title: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: space.lg },
  padded: { paddingHorizontal: space.lg, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));
