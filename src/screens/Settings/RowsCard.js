import { commonStrings } from '../../common/strings/common';
import { Card } from '../../components/layout/Card';
import { Banner } from '../../components/feedback/Banner';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { toFailure } from '../../utils/network/errors';

/**
 * Rows that need an answer from the server. The rest of Settings works without it.
 * @template Data
 * @param {object} props
 * @param {{ data?: Data, error?: unknown, isFetching: boolean, refetch: () => void }} props.query
 * @param {(data: Data) => import('react').ReactNode} props.children
 */
export function RowsCard({ query: { data, error, isFetching, refetch }, children }) {
  if (!data && error && !isFetching) {
    return (
      <Banner
        message={toFailure(error).message}
        action={{ label: commonStrings.retry, onPress: refetch }}
      />
    );
  }
  return <Card padded={false}>{data ? children(data) : <SkeletonRows count={3} />}</Card>;
}
