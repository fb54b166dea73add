import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';

/** @param {{ title: string, children: import('react').ReactNode }} props */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, paddingTop: space.sm } });
