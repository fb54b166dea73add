import { useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { moderationStrings, ruleNamed } from '../../../../common/strings/moderation';
import { photoReviewStrings as strings } from '../../../../common/strings/photoReview';
import { makeStyles } from '../../../../common/theme';
import { Text } from '../../../../components/basics/Text';
import { useShortcuts } from '../../../../components/browser/useShortcuts';
import { useReplacementGuard } from '../../../../components/buttons/useReplacementGuard';
import { Sheet } from '../../../../components/overlays/Sheet';
import { KEYS } from '../keyMap';
import { useLayout } from '../layout';
import { ReasonSheet } from '../ReasonSheet';
import { ConfirmGrid } from './ConfirmGrid';
import { isBlurred, verdictsOf } from './marks';
import { DETAIL_WIDTH, PhotoDetail } from './PhotoDetail';
import { ReviewTile } from './ReviewTile';

/** @import { PhotoItem, PhotoVerdicts } from '../../../../common/rules' */
/** @import { Mark } from './marks' */

const FULL_GRID_WIDTH = 1100;

/**
 * A grid of photos. The moderator marks them one by one, and confirms them together.
 * @param {object} props
 * @param {PhotoItem[]} props.items
 * @param {number} props.waiting
 * @param {boolean} props.takesKeys
 * @param {(verdicts: PhotoVerdicts) => Promise<unknown>} props.onDecide
 */
export function PhotoDesk({ items, waiting, takesKeys, onDecide }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const columns = useWindowDimensions().width >= FULL_GRID_WIDTH ? 8 : wide ? 4 : 3;
  const [marks, setMarks] = useState(/** @type {Record<string, Mark | undefined>} */ ({}));
  const [currentId, setCurrentId] = useState(items[0].id);
  const [sheet, setSheet] = useState(/** @type {'detail' | 'rule' | null} */ (null));
  const found = items.findIndex(({ id }) => id === currentId);
  const index = Math.max(found, 0);
  const item = items[index];
  // A sheet closes if its photo is decided elsewhere, so that it never applies to another.
  const openSheet = found < 0 ? null : sheet;
  const blurred = isBlurred(item, marks[item.id]);
  const keysOn = takesKeys && !openSheet;
  useReplacementGuard(items.map(({ id }) => id).join());

  const moveBy = (/** @type {number} */ step) => setCurrentId((items[index + step] ?? item).id);
  /** @param {Mark} change */
  const mark = (change, { id } = item) =>
    setMarks((all) => ({ ...all, [id]: { ...all[id], ...change } }));
  /** @param {Mark['verdict']} verdict */
  function give(verdict) {
    mark({ verdict });
    setSheet(null);
    moveBy(1);
  }
  const actions = {
    onReveal: () => mark({ revealed: true }),
    onKeep: () => void (blurred || give('keep')),
    onRemove() {
      setCurrentId(item.id);
      setSheet('rule');
    },
    onLeave: () => setSheet(null),
  };

  useShortcuts(
    {
      arrowleft: () => moveBy(-1),
      arrowright: () => moveBy(1),
      arrowup: () => moveBy(-columns),
      arrowdown: () => moveBy(columns),
    },
    keysOn,
    { repeatable: true },
  );
  useShortcuts(
    {
      [KEYS.approve]: actions.onKeep,
      [KEYS.reject]: actions.onRemove,
      [KEYS.reveal]: actions.onReveal,
    },
    keysOn,
  );

  const detail = <PhotoDetail item={item} blurred={blurred} takesKeys={keysOn} {...actions} />;
  return (
    <>
      <View style={styles.stage}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="small" color="textMuted">
            {`${strings.waiting(waiting)}. ${strings.hint}`}
          </Text>
          <View role="group" aria-label={strings.grid} style={styles.grid}>
            {items.map((each, place) => (
              <ReviewTile
                key={each.id}
                item={each}
                mark={marks[each.id]}
                number={place + 1}
                columns={columns}
                current={wide && each === item}
                onLoad={() => mark({ loaded: true }, each)}
                onPress={() => {
                  setCurrentId(each.id);
                  setSheet(wide ? null : 'detail');
                }}
              />
            ))}
          </View>
        </ScrollView>
        {wide && <ScrollView style={styles.side}>{detail}</ScrollView>}
      </View>
      <ConfirmGrid verdicts={verdictsOf(items, marks)} takesKeys={keysOn} onDecide={onDecide} />
      {openSheet === 'detail' && (
        <Sheet visible title={strings.photoOf(item.displayName)} onClose={actions.onLeave}>
          {detail}
        </Sheet>
      )}
      {openSheet === 'rule' && (
        <ReasonSheet
          title={moderationStrings.steps.remove.title()}
          reasons={moderationStrings.steps.remove.reasons}
          confirmLabel={strings.remove}
          onClose={actions.onLeave}
          onReason={(reason) => {
            const rule = ruleNamed(reason);
            give(rule ? { rule } : { rule: 'other', reason });
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stage: { flex: 1, flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg },
  content: { gap: space.sm, paddingBottom: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  side: { flexGrow: 0, flexShrink: 0, flexBasis: DETAIL_WIDTH },
}));
