import { StyleSheet, View } from 'react-native';
import { navigationStrings } from '../../common/strings/navigation';
import { IconButton } from '../../components/buttons/IconButton';
import { useAppSelector } from '../../redux/hooks';
import { selectUnseen } from '../../redux/notices/slice';
import { Count } from './Count';

/** @param {{ onPress: () => void }} props */
export function NoticesButton({ onPress }) {
  const { length: count } = useAppSelector(selectUnseen);
  const title = navigationStrings.titles.Notices;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count ? navigationStrings.tabWithNews(title, count) : title}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Count value={count} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
