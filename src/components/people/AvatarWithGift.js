import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { Avatar } from './Avatar';
import { GiftMedallion } from '../gifts/GiftMedallion';

/** @import { GiftTypeId, Photo } from '../../common/rules' */

/** @param {{ photo?: Photo, giftTypeId?: GiftTypeId }} props a person in a list, and the gift between you */
export function AvatarWithGift({ photo, giftTypeId }) {
  const styles = useStyles();
  return (
    <View>
      <Avatar photo={photo} size={60} />
      {giftTypeId && (
        <View style={styles.gift}>
          <GiftMedallion giftTypeId={giftTypeId} size={28} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  gift: {
    position: 'absolute',
    end: -space.sm,
    bottom: -space.xs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
