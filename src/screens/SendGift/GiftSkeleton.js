import { StyleSheet, View } from 'react-native';
import { GIFT_TYPE_IDS } from '../../common/rules';
import { commonStrings } from '../../common/strings/common';
import { radius, space } from '../../common/theme';
import { Skeleton } from '../../components/feedback/Skeleton';

export function GiftSkeleton() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.form}>
      <Skeleton width={124} height={124} round={radius.pill} />
      <Skeleton width="40%" height={28} />
      <View style={styles.gifts}>
        {GIFT_TYPE_IDS.map((id) => (
          <Skeleton key={id} width="18%" height={104} round={radius.lg} />
        ))}
      </View>
      <Skeleton height={136} round={radius.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: space.lg },
  gifts: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
