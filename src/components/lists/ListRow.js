import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/** @import { ReactNode } from 'react' */

/**
 * @typedef {object} RowContent
 * @property {string} title
 * @property {string} [subtitle]
 * @property {import('../basics/Icon').IconName} [icon]
 * @property {ReactNode} [leading] in place of an icon
 * @property {ReactNode} [trailing] in place of the chevron; null for neither
 * @property {boolean} [destructive]
 */

/** @param {RowContent & Omit<Parameters<typeof Touchable>[0], 'children' | 'style'>} props */
export function ListRow({ title, subtitle, icon, leading, trailing, destructive, ...press }) {
  const ink = destructive ? 'danger' : 'text';
  const chevron = press.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={ink} />)}
      <View style={styles.words}>
        <Text color={ink} align="left">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textMuted" align="left">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return press.onPress ? (
    <Touchable {...press} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
});
