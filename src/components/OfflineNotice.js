import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../common/strings/common';
import { space } from '../common/theme';
import { Notice } from './Notice';

/** Whether the server answers. The app provides it once, so that every Screen can say so. */
export const OnlineContext = createContext(true);

export function OfflineNotice() {
  if (use(OnlineContext)) return null;
  return (
    <View style={styles.place}>
      <Notice icon="cloud-offline-outline" message={commonStrings.offline} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
