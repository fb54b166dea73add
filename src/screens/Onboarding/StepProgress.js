import { View } from 'react-native';
import { onboardingStrings } from '../../common/strings/onboarding';
import { makeStyles } from '../../common/theme';

/** @param {{ step: number, count: number }} props `step` counts from one */
export function StepProgress({ step, count }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={onboardingStrings.progress(step, count)}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={step}
      style={styles.track}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { flexDirection: 'row', gap: space.xs, paddingEnd: space.sm },
  segment: { flex: 1, height: space.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
