import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/theme';
import { useLayout } from './layout';

/** @import { ReactNode } from 'react' */

/**
 * Two columns at a desk, and one on a phone.
 * @param {{ first: ReactNode, second: ReactNode }} props
 */
export function Columns({ first, second }) {
  const { wide } = useLayout();
  const column = [styles.column, wide && styles.fill];
  return (
    <View style={[styles.pair, wide && styles.row]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.xl },
  row: { flexDirection: 'row' },
  column: { gap: space.lg },
  fill: { flex: 1 },
});
