import { commonStrings } from '../common/strings/common';
import { Button } from '../components/buttons/Button';
import { Screen } from '../components/layout/Screen';
import { ErrorState, LoadingState } from '../components/feedback/StateViews';
import { useAppDispatch } from '../redux/hooks';
import { meApi } from '../redux/me/meApi';
import { signOut } from '../redux/session/sessionApi';

/** The moment between a sign-in and knowing whether the account has a profile. */
export function AccountLoading() {
  const dispatch = useAppDispatch();
  const { error, isFetching, refetch } = meApi.useGetMeQuery();
  return (
    <Screen>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch}>
          <Button
            variant="quiet"
            label={commonStrings.signOut}
            onPress={() => dispatch(signOut())}
          />
        </ErrorState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
