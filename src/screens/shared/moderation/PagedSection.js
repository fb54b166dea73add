import { commonStrings } from '../../../common/strings/common';
import { moderationStrings } from '../../../common/strings/moderation';
import { Text } from '../../../components/basics/Text';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Spinner } from '../../../components/feedback/Spinner';
import { toFailure } from '../../../utils/network/errors';
import { Section } from './Section';

/**
 * A list within a page that scrolls as a whole, so it grows by a button.
 * @template Item
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.empty
 * @param {import('../../../components/lists/PagedList').PagedSource<Item>} props.query
 * @param {(item: Item) => import('react').ReactNode} props.renderItem with its key
 */
export function PagedSection({ title, empty, query, renderItem }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = currentData?.pages.flatMap((page) => page.items);
  return (
    <Section title={title}>
      {items?.map(renderItem)}
      {items?.length === 0 && <Text color="textMuted">{empty}</Text>}
      {!items && !error && <Spinner />}
      <Banner
        message={error ? toFailure(error).message : undefined}
        action={{ label: commonStrings.retry, onPress: refetch }}
      />
      {hasNextPage && (
        <Button
          variant="secondary"
          label={moderationStrings.showMore}
          busy={isFetching}
          onPress={fetchNextPage}
        />
      )}
    </Section>
  );
}
