import { useNavigation } from '@react-navigation/native';
import { moderationStrings } from '../../../common/strings/moderation';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/people/Avatar';
import { formatDate } from '../../../utils/format';

/**
 * An account, which opens its page.
 * @param {{ member: import('../../../common/rules').FoundMember }} props
 */
export function MemberRow({ member }) {
  /** @type {import('../../../common/routes').Navigation} */
  const navigation = useNavigation();
  const { userId, displayName, city, thumbnailUrl, status, joinedAt } = member;
  const facts = [
    moderationStrings.accountStatus[status],
    city,
    moderationStrings.joined(formatDate(joinedAt)),
  ];
  return (
    <ListRow
      leading={<Avatar photo={{ thumbnailUrl }} size={44} />}
      title={displayName ?? moderationStrings.noProfile}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('ModeratorMember', { userId })}
    />
  );
}
