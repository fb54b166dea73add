import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { flaggedParts, likelyRule } from '../../common/rules';
import { moderationStrings, ruleNamed } from '../../common/strings/moderation';
import { useReplacementGuard } from '../../components/buttons/useReplacementGuard';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { selectIsOnline } from '../../redux/connection/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { decide } from '../../redux/moderation/decide';
import { selectDesk } from '../../redux/moderation/slice';
import { KEYS } from '../shared/moderation/keyMap';
import { ReasonSheet } from '../shared/moderation/ReasonSheet';
import { AppealReview } from './AppealReview';
import { CaseReview } from './CaseReview';
import { MediaReview } from './MediaReview';
import { Review } from './Review';
import { Verdicts } from './Verdicts';
import { verdictsOn } from './verdictsOn';

/** @import { ModerationQueue } from '../../common/rules' */
/** @import { Item } from '../../redux/moderation/slice' */
/** @import { Choices } from './CaseReview' */
/** @import { Verdict } from './verdictsOn' */

/**
 * @param {Item} item
 * @returns {Choices}
 */
function suggestedChoices(item) {
  const { reports, flags } = 'flags' in item ? item : { reports: [], flags: [] };
  return { remove: flaggedParts(flags), rule: likelyRule(reports, flags) };
}

/**
 * The first of the moderator's items, and the means to decide it.
 * @param {object} props
 * @param {ModerationQueue} props.queue
 * @param {boolean} props.takesKeys
 */
export function Desk({ queue, takesKeys }) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const { items, failed } = useAppSelector(selectDesk);
  const [chosen, setChosen] = useState(/** @type {Record<string, Choices | undefined>} */ ({}));
  // It names its item, so that a reason never goes to one that took its place.
  const [asked, setAsked] = useState(/** @type {Verdict & { itemId: string } | null} */ (null));
  const [item] = items;
  const asking = asked?.itemId === item.id ? asked : null;
  const keysOn = takesKeys && !asking;
  const choicesOn = (/** @type {Item} */ each) => chosen[each.id] ?? suggestedChoices(each);
  useAnnouncement(item.member?.displayName ?? moderationStrings.noProfile);
  useReplacementGuard(item.id);

  /** @param {Pick<Verdict, 'action' | 'body'>} verdict */
  function send({ action, body }) {
    setAsked(null);
    dispatch(decide({ queue, item, action, body }));
  }

  /** @param {Verdict} verdict */
  function toAction(verdict) {
    const act = () => (verdict.ask ? setAsked({ ...verdict, itemId: item.id }) : send(verdict));
    return { key: verdict.key, label: verdict.label, onPress: online ? act : undefined };
  }

  /** @param {Item} each */
  function contentOf(each) {
    const shown = each === item;
    const keys = keysOn && shown;
    if ('sanction' in each) return <AppealReview item={each} shown={shown} />;
    if (!('flags' in each)) return <MediaReview item={each} shown={shown} takesKeys={keys} />;
    return (
      <CaseReview
        item={each}
        choices={choicesOn(each)}
        onChange={(choices) => setChosen({ ...chosen, [each.id]: choices })}
        takesKeys={keys}
      />
    );
  }

  const { main, other, block } = verdictsOn(queue, item, choicesOn(item));
  const failure = failed[item.id];
  return (
    <>
      <View style={styles.stage}>
        {items.slice(0, 2).map((each) => (
          <Review
            key={each.id}
            item={each}
            shown={each === item}
            takesKeys={keysOn && each === item}
            failure={failed[each.id]?.message}
          >
            {contentOf(each)}
          </Review>
        ))}
      </View>
      <Verdicts
        main={toAction(main)}
        other={toAction(other)}
        block={block && toAction(block)}
        skip={toAction({ key: KEYS.skip, label: moderationStrings.skip, action: 'skip' })}
        moreKeys={[
          ...('mediaUrl' in item ? [{ name: KEYS.play, label: moderationStrings.play }] : []),
          ...('flags' in item ? [{ name: KEYS.nextRule, label: moderationStrings.nextRule }] : []),
        ]}
        takesKeys={keysOn}
      />
      {asking?.ask && (
        <ReasonSheet
          {...asking.ask}
          confirmLabel={asking.label}
          lastReason={failure?.action === asking.action ? failure.body?.reason : undefined}
          onClose={() => setAsked(null)}
          onReason={(reason) => {
            const rule = asking.action === 'block' ? ruleNamed(reason) : undefined;
            send({ action: asking.action, body: { ...asking.body, reason, rule } });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
