import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { commonStrings } from '../../common/strings/common';
import { navigationStrings } from '../../common/strings/navigation';
import { settingsStrings as strings } from '../../common/strings/settings';
import { Card } from '../../components/layout/Card';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { ListRow } from '../../components/lists/ListRow';
import { Spinner } from '../../components/feedback/Spinner';
import { useDeleteAccountMutation, useDownloadDataMutation } from '../../redux/account/accountApi';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectBalance, selectMe } from '../../redux/me/slice';
import { signOut } from '../../redux/session/sessionApi';
import { errorShown } from '../../redux/toasts/slice';
import { Section } from '../shared/profile/Section';
import { RequestDialog } from '../shared/RequestDialog';

export function AccountSection() {
  return (
    <Section title={strings.account}>
      <Card padded={false}>
        <EmailRow />
        <DownloadRow />
        <SignOutRow />
        <DeleteRow />
      </Card>
    </Section>
  );
}

function EmailRow() {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  return (
    <ListRow
      icon="mail-outline"
      title={navigationStrings.titles.ChangeEmail}
      onPress={() => navigation.navigate('ChangeEmail')}
    />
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
  const [deleteAccount] = useDeleteAccountMutation();
  const [asking, setAsking] = useState(false);
  const lostCredits = balance > 0 && deletion.credits(commonStrings.credits(balance));

  return (
    <>
      <ListRow
        destructive
        icon="trash-outline"
        title={deletion.row}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RequestDialog
          destructive
          title={deletion.title}
          message={[lostCredits, deletion.message].filter(Boolean).join('\n\n')}
          confirmLabel={deletion.confirm}
          cancelLabel={deletion.cancel}
          request={deleteAccount}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
