import { updateStrings as strings } from '../../common/strings/update';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useAppSelector } from '../../redux/hooks';
import { selectIsSignedIn } from '../../redux/session/slice';
import { updateAction } from '../../utils/device/appUpdate';

/** Stands in for the whole app while its version is below the server's minimum. */
export function UpdateScreen() {
  const { data: config } = useGetConfigQuery(undefined, { refetchOnMountOrArgChange: true });
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const action = updateAction(config?.storeLinks);
  return (
    <Screen footer={action ? <Button {...action} /> : <Banner message={strings.noLink} />}>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={strings.title}
        message={isSignedIn ? `${strings.message} ${strings.kept}` : strings.message}
      />
    </Screen>
  );
}
