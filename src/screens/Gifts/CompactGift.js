import { StyleSheet, View } from 'react-native';
import { space } from '../../common/theme';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { GiftRow } from './GiftRow';
import { TimeLeft } from './TimeLeft';

/**
 * @param {object} props
 * @param {import('../../common/rules').ListedGift} props.gift
 * @param {import('react').ReactNode} props.answers
 * @param {() => void} props.onExpand
 */
export function CompactGift({ gift, answers, onExpand }) {
  return (
    <Card padded={false}>
      <GiftRow gift={gift} icon="chevron-down" onPress={onExpand}>
        {gift.note && (
          <Text variant="small" align="left" numberOfLines={2}>
            {gift.note}
          </Text>
        )}
        <TimeLeft gift={gift} />
      </GiftRow>
      <View style={styles.answers}>{answers}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ answers: { padding: space.md, paddingTop: 0 } });
