import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';

/** @param {{ title: string, children?: import('react').ReactNode }} props */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textMuted" heading={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
