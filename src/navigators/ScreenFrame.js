import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { webProps } from '../components/browser/webProps';
import { reportError } from '../utils/device/crashReports';
import { useFocusReturn } from './useFocusReturn';

/** @import { ReactElement } from 'react' */

/** @param {{ children: ReactElement }} props */
function ScreenFrame({ children }) {
  // A browser keeps covered screens in the page, where Tab would otherwise reach them.
  const covered = !useIsFocused();
  const focusReturn = useFocusReturn(covered);
  return (
    <View {...focusReturn} {...webProps({ inert: covered })} style={styles.frame}>
      <ErrorBoundary onError={reportError}>{children}</ErrorBoundary>
    </View>
  );
}

/** @param {{ children: ReactElement }} screen */
export const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

const styles = StyleSheet.create({ frame: { flex: 1 } });
