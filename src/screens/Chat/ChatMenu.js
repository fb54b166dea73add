import { useState } from 'react';
import { chatStrings } from '../../common/strings/chat';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { useUnmatchMutation } from '../../redux/matches/matchesApi';
import { RequestDialog } from '../shared/RequestDialog';
import { SafetyMenu } from '../shared/SafetyMenu';

/** @param {{ match: import('../../common/rules').Match, onLeft: () => void }} props */
export function ChatMenu({ match, onLeft }) {
  const [shown, setShown] = useState(/** @type {'menu' | 'unmatch' | null} */ (null));
  const [unmatch] = useUnmatchMutation();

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
        {shown === 'unmatch' && (
          <RequestDialog
            destructive
            title={chatStrings.unmatchTitle(match.profile.displayName)}
            message={chatStrings.unmatchMessage}
            confirmLabel={chatStrings.unmatch}
            request={() => unmatch(match.id)}
            doneMessage={chatStrings.unmatched}
            onDone={onLeft}
            onCancel={() => setShown('menu')}
          />
        )}
      </SafetyMenu>
    </>
  );
}
