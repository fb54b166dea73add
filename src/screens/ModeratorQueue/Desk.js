import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { selectIsOnline } from '../../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { decide } from '../../redux/moderation/decide';
import { itemSkipped, selectModeration } from '../../redux/moderation/slice';
import { ReasonSheet } from './ReasonSheet';
import { Review } from './Review';
import { Verdicts } from './Verdicts';

/** @import { ModerationQueue, Removal } from '../../common/rules' */

/** @typedef {'reject' | 'block' | null} Asking the action whose reason is being asked for */

/** @param {Removal} removal */
const countParts = ({ photoPaths = [], bio, video }) =>
  photoPaths.length + [bio, video].filter(Boolean).length;

/**
 * The first item of a queue that is not empty, and the means to decide it.
 * @param {object} props
 * @param {ModerationQueue} props.queue
 * @param {Asking} props.asking
 * @param {(asking: Asking) => void} props.onAsk
 * @param {boolean} props.takesKeys
 */
export function Desk({ queue, asking, onAsk, takesKeys }) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const { queues, failed } = useAppSelector(selectModeration);
  const [removals, setRemovals] = useState(/** @type {Record<string, Removal | undefined>} */ ({}));
  const [item, next] = queues[queue];
  const removalOf = (/** @type {string} */ id) => removals[id] ?? failed[id]?.remove ?? {};
  const marked = countParts(removalOf(item.id));
  const name = item.member?.displayName ?? moderationStrings.erased;
  useAnnouncement(name);

  const decisions = {
    approve() {
      const remove = marked > 0 ? removalOf(item.id) : undefined;
      dispatch(decide({ queue, item, action: 'approve', remove }));
    },
    reject: () => onAsk('reject'),
    block: () => onAsk('block'),
  };
  const skip = next && (() => void dispatch(itemSkipped(queue)));

  return (
    <>
      <View style={styles.stage}>
        {queues[queue].slice(0, 2).map((each) => (
          <Review
            key={each.id}
            item={each}
            shown={each === item}
            takesKeys={takesKeys && each === item}
            failure={failed[each.id]?.message}
            removal={removalOf(each.id)}
            onRemovalChange={(removal) => setRemovals({ ...removals, [each.id]: removal })}
          />
        ))}
      </View>
      <Verdicts on={{ ...(online && decisions), skip }} removals={marked} takesKeys={takesKeys} />
      {asking && (
        <ReasonSheet
          title={
            asking === 'block' ? moderationStrings.blockTitle(name) : moderationStrings.rejectTitle
          }
          confirmLabel={moderationStrings[asking]}
          reasons={moderationStrings.reasons[asking === 'block' ? asking : queue]}
          lastReason={failed[item.id]?.action === asking ? failed[item.id]?.reason : undefined}
          onClose={() => onAsk(null)}
          onReason={(reason) => {
            onAsk(null);
            dispatch(decide({ queue, item, action: asking, reason }));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
