import { View } from 'react-native';
import { makeStyles } from '../../../common/theme';
import { Touchable } from '../../buttons/Touchable';

/** @param {{ label: string, running: boolean, disabled: boolean, onPress: () => void }} props */
export function Shutter({ label, running, ...press }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...press} style={styles.ring}>
      <View style={running ? styles.stop : styles.start} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onPhoto,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
  },
  start: { width: 58, height: 58, borderRadius: radius.pill, backgroundColor: colors.accent },
  stop: { width: 28, height: 28, borderRadius: radius.sm, backgroundColor: colors.onPhoto },
}));
