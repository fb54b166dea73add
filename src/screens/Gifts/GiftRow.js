import { StyleSheet, View } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { radius, space } from '../../common/theme';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { AvatarWithGift } from '../../components/people/AvatarWithGift';

/**
 * A gift in a list: the other person, the gift and its charity, and then `children`.
 * @param {object} props
 * @param {import('../../common/rules').ListedGift} props.gift
 * @param {import('../../components/basics/Icon').IconName} props.icon what pressing it does
 * @param {() => void} [props.onPress]
 * @param {import('react').ReactNode} props.children
 */
export function GiftRow({ gift: { profile, giftTypeId, charity }, icon, onPress, children }) {
  const content = (
    <>
      <AvatarWithGift photo={profile?.photos[0]} giftTypeId={giftTypeId} />
      <View style={styles.words}>
        <Text
          variant="heading"
          color={profile ? 'text' : 'textMuted'}
          align="left"
          numberOfLines={1}
        >
          {profile?.displayName ?? giftsStrings.gonePerson}
        </Text>
        <Text variant="small" color="textMuted" align="left">
          {giftsStrings.giftFor(giftTypeId, charity.name)}
        </Text>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -space.xxs,
  },
  words: { flex: 1, gap: space.xxs },
});
