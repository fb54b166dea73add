import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { makeStyles } from '../../common/theme';
import { GiftArt } from './GiftArt';

const ART_SHARE = 0.8;

/**
 * A gift on a soft round ground.
 * @param {{ giftTypeId: import('../../common/rules').GiftTypeId, size: number, playing?: boolean }} props
 */
export function GiftMedallion({ giftTypeId, size, playing }) {
  // Covered screens stay mounted, and would go on spending the battery.
  const inView = useIsFocused();
  return (
    <View style={[useStyles().medallion, { width: size, height: size }]}>
      <GiftArt
        giftTypeId={giftTypeId}
        playing={playing && inView}
        size={Math.round(size * ART_SHARE)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
}));
