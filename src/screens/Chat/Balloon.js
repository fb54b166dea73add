import { Platform, View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { makeStyles } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { webProps } from '../../components/browser/webProps';

/**
 * A message's text in its coloured shape.
 * @param {{ bubble: import('./rows').Bubble, author: string, onPress?: () => void }} props
 */
export function Balloon({ bubble: { body, mine, endsRun, status }, author, onPress }) {
  const styles = useStyles();
  const isStored = status !== 'sending';
  const look = mine ? (isStored ? styles.mine : styles.unsent) : styles.theirs;
  return (
    <View
      role="article"
      aria-label={author}
      {...(onPress && pressableByKeyboard(onPress))}
      style={[styles.balloon, look, endsRun && (mine ? styles.myTail : styles.theirTail)]}
    >
      <Text
        selectable
        suppressHighlighting
        color={mine && isStored ? 'onAccent' : 'text'}
        onPress={onPress}
        {...spokenOnPhones(author, body)}
      >
        {body}
      </Text>
    </View>
  );
}

/**
 * The shape is not a button, since the text in one cannot be selected.
 * @param {() => void} onPress
 */
const pressableByKeyboard = (onPress) =>
  webProps({
    tabIndex: 0,
    onKeyDown: (/** @type {{ key: string }} */ { key }) => key === 'Enter' && onPress(),
  });

/**
 * A phone's screen reader skips the shape's label, so the text says who wrote it.
 * @type {(name: string, body: string) => import('react-native').AccessibilityProps}
 */
const spokenOnPhones = (name, body) =>
  Platform.OS === 'web'
    ? {}
    : { accessibilityLabel: chatStrings.said(name, body), accessibilityRole: 'text' };

const useStyles = makeStyles(({ colors, radius, space }) => ({
  balloon: {
    maxWidth: '82%',
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  mine: { backgroundColor: colors.accent, borderColor: colors.accent },
  unsent: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  theirs: { backgroundColor: colors.surface, borderColor: colors.border },
  myTail: { borderBottomRightRadius: space.xs },
  theirTail: { borderBottomLeftRadius: space.xs },
}));
