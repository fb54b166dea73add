import { profileStrings } from '../../../common/strings/profile';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';

const strings = profileStrings.photos;

/**
 * All that dragging does, for a keyboard, a screen reader, or anyone who would rather tap.
 * @param {object} props
 * @param {number} props.index
 * @param {number} props.count
 * @param {(to: number) => void} props.onMove
 * @param {() => void} props.onRemove
 * @param {() => void} props.onClose
 */
export function PhotoMenu({ index, count, onMove, onRemove, onClose }) {
  const moves = /** @type {const} */ ([
    { icon: 'star-outline', title: strings.makeMain, to: 0, offered: index > 0 },
    { icon: 'arrow-back', title: strings.earlier, to: index - 1, offered: index > 1 },
    { icon: 'arrow-forward', title: strings.later, to: index + 1, offered: index < count - 1 },
  ]);
  return (
    <Sheet visible padded={false} title={strings.place(index + 1, count)} onClose={onClose}>
      {moves.map(
        ({ to, offered, ...row }) =>
          offered && (
            <ListRow key={row.title} {...row} trailing={null} onPress={() => onMove(to)} />
          ),
      )}
      <ListRow
        destructive
        icon="trash-outline"
        title={strings.remove}
        trailing={null}
        onPress={onRemove}
      />
    </Sheet>
  );
}
