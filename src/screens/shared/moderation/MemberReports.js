import { moderationStrings } from '../../../common/strings/moderation';
import { useGetMemberReportsInfiniteQuery } from '../../../redux/moderation/moderatedMembersApi';
import { PagedSection } from './PagedSection';
import { ReportCard } from './ReportCard';

/** @param {{ userId: string, member: import('../../../common/rules').ReviewedMember | null }} props */
export function MemberReports({ userId, member }) {
  return (
    <PagedSection
      title={moderationStrings.reportsAbout}
      empty={moderationStrings.noReports}
      query={useGetMemberReportsInfiniteQuery(userId)}
      renderItem={(report) => <ReportCard key={report.id} report={report} member={member} />}
    />
  );
}
