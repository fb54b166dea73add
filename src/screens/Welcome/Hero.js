import { View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { welcomeStrings } from '../../common/strings/welcome';
import { makeStyles } from '../../common/theme';
import { Decoration } from '../../components/basics/Decoration';
import { GiftArt } from '../../components/gifts/GiftArt';
import { Text } from '../../components/basics/Text';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';

/** The brand: three gifts, fanned like a hand of cards, over the promise. */
export function Hero() {
  const styles = useStyles();
  const short = useIsShortScreen();
  const art = short ? 64 : 116;
  return (
    <View style={styles.hero}>
      <Decoration style={styles.fan}>
        <View style={[styles.card, styles.left]}>
          <GiftArt giftTypeId="kitten" size={art * 0.72} />
        </View>
        <View style={[styles.card, styles.middle]}>
          <GiftArt giftTypeId="rose" size={art} playing />
        </View>
        <View style={[styles.card, styles.right]}>
          <GiftArt giftTypeId="puppy" size={art * 0.72} />
        </View>
      </Decoration>
      <Text variant="label" color="accent" align="center" style={styles.brand}>
        {commonStrings.appName}
      </Text>
      <Text
        variant={short ? 'title' : 'display'}
        heading={1}
        align="center"
        style={styles.headline}
      >
        {welcomeStrings.headline}
      </Text>
      <Text variant={short ? 'small' : 'body'} color="textMuted" align="center">
        {welcomeStrings.pitch}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  hero: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingTop: space.sm },
  fan: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: space.lg,
  },
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  left: { transform: [{ rotate: '-10deg' }] },
  right: { transform: [{ rotate: '10deg' }] },
  middle: {
    zIndex: 1,
    marginHorizontal: -space.md,
    marginBottom: space.sm,
    backgroundColor: colors.accentSoft,
    boxShadow: shadow.floating,
  },
  // Narrow enough that the last word never stands alone at the usual text size.
  headline: { alignSelf: 'center', maxWidth: 270 },
  brand: { letterSpacing: 1.5, textTransform: 'uppercase' },
}));
