import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../../common/strings/moderation';
import { space } from '../../../common/theme';
import { Text } from '../../../components/basics/Text';
import { Chip } from '../../../components/buttons/Chip';
import { VerifiedBadge } from '../../../components/people/VerifiedBadge';
import { formatDate } from '../../../utils/format';

/**
 * A member's name and standing.
 * @param {object} props
 * @param {import('../../../common/rules').ReviewedMember | null} props.member
 * @param {import('react').ReactNode} [props.children] at the end of the line
 */
export function MemberHeading({ member, children }) {
  const standing = member && [
    moderationStrings.accountStatus[member.status],
    member.suspendedUntil && moderationStrings.suspendedUntil(formatDate(member.suspendedUntil)),
    member.restricted && moderationStrings.restricted,
  ];
  return (
    <View style={styles.heading}>
      <Text variant="heading" heading={2} style={styles.name}>
        {member
          ? moderationStrings.nameAndAge(member.displayName, member.age)
          : moderationStrings.noProfile}
      </Text>
      {member?.verified && <VerifiedBadge />}
      {standing?.map((label) => label && <Chip key={label} tone="danger" label={label} />)}
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  end: {
    marginStart: 'auto',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
