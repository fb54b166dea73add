import { makeStyles, useTheme } from '../../common/theme';
import { Gradient } from '../basics/Gradient';
import { Icon } from '../basics/Icon';

/**
 * Stands in for the photos of someone who has none.
 * @param {{ style: import('react-native').StyleProp<import('react-native').ViewStyle> }} props
 */
export function NoPortrait({ style }) {
  const { colors } = useTheme();
  return (
    <Gradient
      colors={[colors.accentSoft, colors.surfaceMuted]}
      style={[useStyles().centred, style]}
    >
      <Icon name="person" size={120} color="borderStrong" />
    </Gradient>
  );
}

const useStyles = makeStyles(({ space }) => ({
  centred: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.xxxl },
}));
