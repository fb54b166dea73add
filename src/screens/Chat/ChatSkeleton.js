import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { radius, space } from '../../common/theme';
import { Skeleton } from '../../components/feedback/Skeleton';

const WIDTHS = /** @type {const} */ (['62%', '48%', '70%', '36%']);

export function ChatSkeleton() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.chat}>
      {WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={44}
          round={radius.lg}
          style={index % 2 === 1 && styles.mine}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1, justifyContent: 'flex-end', gap: space.md, padding: space.lg },
  mine: { alignSelf: 'flex-end' },
});
