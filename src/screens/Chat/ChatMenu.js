import { useState } from 'react';
import { FAREWELLS } from '../../common/rules';
import { chatStrings } from '../../common/strings/chat';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { useUnmatchMutation } from '../../redux/matches/matchesApi';
import { KindWordSheet } from '../shared/KindWordSheet';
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
        visible={shown === 'menu'}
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
      </SafetyMenu>
      {shown === 'unmatch' && (
        <KindWordSheet
          title={chatStrings.unmatchTitle(match.profile.displayName)}
          message={chatStrings.unmatchMessage}
          sentences={FAREWELLS}
          labels={chatStrings.unmatchLabels}
          request={(farewell) => unmatch({ matchId: match.id, farewell })}
          onDone={onLeft}
          onCancel={() => setShown('menu')}
        />
      )}
    </>
  );
}
