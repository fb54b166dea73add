import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { giftsStrings } from '../../common/strings/gifts';
import { radius, size, space } from '../../common/theme';
import { Avatar } from '../../components/people/Avatar';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';
import { VerifiedBadge } from '../../components/people/VerifiedBadge';
import { PinnedDate } from '../shared/dates/PinnedDate';
import { PlanDateButton } from '../shared/dates/PlanDateButton';
import { ChatMenu } from './ChatMenu';
import { MessageList } from './MessageList';
import { SendBox } from './SendBox';

/** @param {{ match: import('../../common/rules').Match, onLeft: () => void }} props */
export function Conversation({ match, onLeft }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const sendBox = useRef(/** @type {import('./SendBox').SendBoxHandle | null} */ (null));
  const fillSendBox = useCallback((/** @type {string} */ text) => sendBox.current?.fill(text), []);
  const { profile } = match;

  const person = (
    <Touchable
      aria-label={giftsStrings.viewProfile(profile.displayName)}
      onPress={() => navigation.navigate('ProfileDetail', { userId: profile.userId })}
      style={styles.person}
    >
      <Avatar photo={profile.photos[0]} size={40} />
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {profile.displayName}
      </Text>
      {profile.verified && <VerifiedBadge size={18} />}
    </Touchable>
  );

  return (
    <Screen
      title={person}
      actions={
        <>
          <PlanDateButton matchId={match.id} />
          <ChatMenu match={match} onLeft={onLeft} />
        </>
      }
      scroll={false}
      padded={false}
      footer={<SendBox ref={sendBox} matchId={match.id} />}
    >
      <PinnedDate match={match} />
      <MessageList match={match} onOpener={fillSendBox} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
