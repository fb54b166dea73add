import { useState } from 'react';
import { commonStrings } from '../../common/strings/common';
import { settingsStrings as strings } from '../../common/strings/settings';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useDeleteAccountMutation, useDownloadDataMutation } from '../../redux/account/accountApi';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectBalance, selectMe } from '../../redux/me/slice';
import { signOut } from '../../redux/session/endpoints';
import { errorShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { Section } from '../shared/profile/Section';

export function AccountSection() {
  return (
    <Section title={strings.account}>
      <Card padded={false}>
        <DownloadRow />
        <SignOutRow />
        <DeleteRow />
      </Card>
    </Section>
  );
}

function DownloadRow() {
  const dispatch = useAppDispatch();
  const [download, { isLoading }] = useDownloadDataMutation();

  async function start() {
    if (isLoading) return;
    const { error } = await download();
    if (error) dispatch(errorShown(error));
  }

  return (
    <ListRow
      icon="download-outline"
      title={strings.download}
      subtitle={strings.downloadHint}
      aria-busy={isLoading}
      trailing={isLoading ? <Spinner /> : null}
      onPress={start}
    />
  );
}

function SignOutRow() {
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => selectMe(state)?.user.email);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={commonStrings.signOut}
        subtitle={email ? strings.signedInAs(email) : undefined}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        {...strings.signOut}
        visible={asking}
        confirmLabel={commonStrings.signOut}
        onCancel={() => setAsking(false)}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}

function DeleteRow() {
  const { deletion } = strings;
  const balance = useAppSelector(selectBalance);
  const [deleteAccount, { isLoading, error, reset }] = useDeleteAccountMutation();
  const [asking, setAsking] = useState(false);
  const lostCredits = balance > 0 && deletion.credits(commonStrings.credits(balance));

  function keep() {
    // Once asked for, a deletion cannot be called back, so the dialog stays to show how it ends.
    if (isLoading) return;
    reset();
    setAsking(false);
  }

  return (
    <>
      <ListRow
        destructive
        icon="trash-outline"
        title={deletion.row}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={deletion.title}
        message={[lostCredits, deletion.message].filter(Boolean).join('\n\n')}
        confirmLabel={deletion.confirm}
        cancelLabel={deletion.cancel}
        busy={isLoading}
        error={error && toFailure(error).message}
        onCancel={keep}
        onConfirm={() => deleteAccount()}
      />
    </>
  );
}
