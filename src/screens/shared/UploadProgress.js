import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { draftStrings } from '../../common/strings/video';
import { radius, space, useTheme } from '../../common/theme';
import { Text } from '../../components/Text';

/** @param {{ progress: number }} props at 1 the file is sent, and the server is working on it */
export function UploadProgress({ progress }) {
  const { colors } = useTheme();
  const animated = !useReducedMotion();
  const percent = Math.floor(progress * 100);
  const processing = progress >= 1;
  const text = processing ? draftStrings.processing : draftStrings.uploading(percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={draftStrings.upload}
      aria-valuenow={processing ? undefined : percent}
      aria-valuetext={text}
      style={styles.progress}
    >
      <Text variant="label" align="center">
        {text}
      </Text>
      <Bar
        progress={progress}
        indeterminate={processing && animated}
        animated={animated}
        width={null}
        height={space.sm}
        borderWidth={0}
        borderRadius={radius.pill}
        color={colors.accent}
        unfilledColor={colors.accentSoft}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm, paddingVertical: space.sm } });
