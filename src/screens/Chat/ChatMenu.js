import { useState } from 'react';
import { chatStrings } from '../../common/strings/chat';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../redux/hooks';
import { useUnmatchMutation } from '../../redux/matches/matchesApi';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';
import { SafetyMenu } from '../shared/SafetyMenu';

/** @param {{ match: import('../../common/rules').Match, onLeft: () => void }} props */
export function ChatMenu({ match, onLeft }) {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState(/** @type {'menu' | 'unmatch' | null} */ (null));
  const [unmatch, { isLoading, error, reset }] = useUnmatchMutation();

  async function confirm() {
    if ((await unmatch(match.id)).error) return;
    dispatch(toastShown(chatStrings.unmatched));
    onLeft();
  }

  function cancel() {
    reset();
    setShown('menu');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={chatStrings.menu}
        onPress={() => setShown('menu')}
      />
      <SafetyMenu
        person={match.profile}
        visible={shown !== null}
        onClose={() => setShown(null)}
        onBlocked={onLeft}
      >
        <ListRow
          icon="heart-dislike-outline"
          title={chatStrings.unmatch}
          subtitle={chatStrings.unmatchHint}
          aria-label={chatStrings.unmatch}
          trailing={null}
          onPress={() => setShown('unmatch')}
        />
        <ConfirmDialog
          destructive
          visible={shown === 'unmatch'}
          title={chatStrings.unmatchTitle(match.profile.displayName)}
          message={chatStrings.unmatchMessage}
          confirmLabel={chatStrings.unmatch}
          busy={isLoading}
          error={error && toFailure(error).message}
          onConfirm={confirm}
          onCancel={cancel}
        />
      </SafetyMenu>
    </>
  );
}
