import { StyleSheet, View } from 'react-native';
import { chatStrings } from '../../common/strings/chat';
import { commonStrings } from '../../common/strings/common';
import { space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { toFailure } from '../../utils/network/errors';

/** @param {{ history: ReturnType<typeof import('./useHistory').useHistory> }} props */
export function EarlierMessages({ history: { earlierError, isFetching, loadEarlier } }) {
  if (earlierError) {
    return (
      <View style={styles.inset}>
        <Banner
          tone="error"
          message={chatStrings.earlierFailed(toFailure(earlierError).message)}
          action={{ label: commonStrings.retry, onPress: loadEarlier }}
        />
      </View>
    );
  }
  return (
    <Button
      variant="quiet"
      compact
      label={chatStrings.earlier}
      busy={isFetching}
      onPress={loadEarlier}
    />
  );
}

const styles = StyleSheet.create({ inset: { padding: space.lg } });
