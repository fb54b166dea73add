import { StyleSheet, View } from 'react-native';
import { causeName } from '../../common/rules';
import { matchMomentStrings as strings } from '../../common/strings/discover';
import { space } from '../../common/theme';
import { Appear } from '../../components/basics/Appear';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/feedback/StateViews';
import { Text } from '../../components/basics/Text';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { selectNewMatch } from '../../redux/discover/matchNewsSlice';
import { useRecheckOptions } from '../../redux/discover/recheck';
import { useAppSelector } from '../../redux/hooks';
import { useGetMatchQuery } from '../../redux/matches/matchesApi';
import { selectProfile } from '../../redux/me/slice';
import { isTemporary } from '../../utils/network/errors';
import { Portraits } from './Portraits';

/** @param {import('../../common/routes').ScreenProps<'MatchMoment'>} props */
export function MatchMomentScreen({ navigation, route }) {
  const { matchId } = route.params;
  const causesShown = useIsShortScreen() ? 2 : undefined;
  const me = useAppSelector(selectProfile);
  const justMade = useAppSelector((state) => selectNewMatch(state, matchId));
  const { data: match = justMade, error, refetch } = useGetMatchQuery(matchId, useRecheckOptions());
  useAnnouncement(match && strings.toast(match.profile.displayName));
  const keepBrowsing = { label: strings.keepBrowsing, onPress: navigation.goBack };

  if (error && !isTemporary(error)) {
    return (
      <Screen>
        <EmptyState icon="leaf-outline" title={strings.ended} action={keepBrowsing} />
      </Screen>
    );
  }
  if (!match || !me) {
    return (
      <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
    );
  }

  const them = match.profile;
  const sharedCauseIds = them.causeIds
    .filter((id) => me.causeIds.includes(id))
    .slice(0, causesShown);
  const footer = (
    <>
      <Button
        icon="chatbubble"
        label={strings.sayHello}
        onPress={() => navigation.replace('Chat', { matchId })}
      />
      <Button variant="quiet" {...keepBrowsing} />
    </>
  );

  return (
    <Screen onBack={null} footer={footer} padded={false}>
      <View style={styles.moment}>
        <Portraits mine={me.photos[0]?.url} theirs={them.photos[0]?.url} />
        <Appear style={styles.words}>
          <Text variant="display" heading={1} align="center">
            {strings.title}
          </Text>
          <Text color="textMuted" align="center">
            {strings.likedEachOther(them.displayName)}
          </Text>
        </Appear>
        {sharedCauseIds.length > 0 && (
          <Appear from={48} style={styles.words}>
            <Text variant="label" align="center">
              {strings.sharedCauses}
            </Text>
            <ChipRow style={styles.causes}>
              {sharedCauseIds.map((id) => (
                <Chip key={id} tone="accent" icon="heart" label={causeName(id)} />
              ))}
            </ChipRow>
          </Appear>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  moment: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingTop: space.xl,
    overflow: 'hidden',
  },
  words: { gap: space.sm },
  causes: { justifyContent: 'center' },
});
