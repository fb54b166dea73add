import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { draftStrings } from '../../common/strings/video';
import { radius, space, useTheme } from '../../common/theme';
import { Decoration } from '../../components/basics/Decoration';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/basics/Text';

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
      <View style={styles.row}>
        {processing && (
          <Decoration>
            <Spinner />
          </Decoration>
        )}
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
      </View>
      <Bar
        progress={progress}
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

const styles = StyleSheet.create({
  progress: { gap: space.sm, paddingVertical: space.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
