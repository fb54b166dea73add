import { StyleSheet } from 'react-native';
import { discoverStrings } from '../../common/strings/discover';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Card } from '../../components/layout/Card';
import { useGetAlertQuery, useSetAlertMutation } from '../../redux/discover/alertApi';
import { useAppDispatch } from '../../redux/hooks';
import { errorShown } from '../../redux/toasts/slice';

export function AlertSwitch() {
  const dispatch = useAppDispatch();
  const { data: saved } = useGetAlertQuery(undefined, { refetchOnMountOrArgChange: true });
  const [save, { isLoading, originalArgs }] = useSetAlertMutation();

  /** @param {boolean} enabled */
  async function change(enabled) {
    if (isLoading) return;
    const { error } = await save({ enabled });
    if (error) dispatch(errorShown(error));
  }

  return (
    <Card padded={false} style={styles.card}>
      <SwitchRow
        title={discoverStrings.empty.alert}
        value={Boolean((isLoading ? originalArgs : saved)?.enabled)}
        onChange={change}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch' } });
