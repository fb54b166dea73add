import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { size, space } from '../../common/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../basics/Text';

/** @import { ReactNode } from 'react' */

/**
 * A screen's top row. With no way back, the title is set large.
 * @param {{ title?: ReactNode, onBack?: () => void, actions?: ReactNode }} props
 */
export function Header({ title, onBack, actions }) {
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="chevron-back" label={commonStrings.back} onPress={onBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant={onBack ? 'heading' : 'title'}
            heading={1}
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.md,
  },
  withBack: { paddingStart: space.xs },
  title: { flex: 1 },
});
