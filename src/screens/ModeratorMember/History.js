import { moderationStrings } from '../../common/strings/moderation';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useGetMemberHistoryInfiniteQuery } from '../../redux/moderation/moderatedMembersApi';
import { formatMoment } from '../shared/moderation/formatMoment';
import { PagedSection } from '../shared/moderation/PagedSection';

/** @import { PastDecision } from '../../common/rules' */

/** @param {{ userId: string, onReverse: (decision: PastDecision) => void }} props */
export function History({ userId, onReverse }) {
  /** @param {PastDecision} decision */
  function row(decision) {
    const { id, action, reason, by, createdAt, reversed, reversible } = decision;
    const trailing = reversible ? (
      <Button
        compact
        variant="secondary"
        label={moderationStrings.steps.reverse.label}
        spokenLabel={`${moderationStrings.steps.reverse.label}: ${action}`}
        onPress={() => onReverse(decision)}
      />
    ) : (
      reversed && <Chip small label={moderationStrings.reversed} />
    );
    return (
      <Card key={id} padded={false}>
        <ListRow
          title={action[0].toUpperCase() + action.slice(1)}
          subtitle={[reason, `${formatMoment(createdAt)} · ${by}`].filter(Boolean).join('\n')}
          trailing={trailing}
        />
      </Card>
    );
  }

  return (
    <PagedSection
      title={moderationStrings.history}
      empty={moderationStrings.noHistory}
      query={useGetMemberHistoryInfiniteQuery(userId)}
      renderItem={row}
    />
  );
}
