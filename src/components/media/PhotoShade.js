import { StyleSheet } from 'react-native';
import { useTheme } from '../../common/theme';
import { Gradient } from '../basics/Gradient';

const RISE = 60;

/** Darkens a photo under its parent's words. It starts above them, so the first line reads too. */
export function PhotoShade() {
  const { colors } = useTheme();
  return (
    <Gradient
      colors={[colors.photoClear, colors.photoControl, colors.photoShade]}
      locations={[0, 0.4, 1]}
      style={styles.shade}
    />
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: -RISE, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
