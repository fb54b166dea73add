import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MODERATION_QUEUES } from '../../common/rules';
import { moderationStrings } from '../../common/strings/moderation';
import { navigationStrings } from '../../common/strings/navigation';
import { space } from '../../common/theme';
import { useShortcuts } from '../../components/browser/useShortcuts';
import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedTabs } from '../../components/buttons/SegmentedTabs';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/me/slice';
import { KEEP_FRESH, useGetQueueCountsQuery } from '../../redux/moderation/moderationApi';
import { KEYS } from '../shared/moderation/keyMap';
import { useLayout } from '../shared/moderation/layout';
import { QueueTab } from './QueueTab';
import { OTHER_TABS, TABS } from './tabs';

/** @import { Tab } from './tabs' */

const TAB_WIDTH = 124;

/** @param {import('../../common/routes').ScreenProps<'ModeratorQueue'>} props */
export function ModeratorQueueScreen({ navigation }) {
  const { wide } = useLayout();
  const hasProfile = Boolean(useAppSelector(selectProfile));
  const [tab, setTab] = useState(TABS[0]);
  const takesKeys = useIsFocused();
  /** @type {Partial<Record<Tab, number>>} */
  const counts = useGetQueueCountsQuery(undefined, KEEP_FRESH).data ?? {};
  useShortcuts(
    { [KEYS.nextTab]: () => setTab(TABS[TABS.indexOf(tab) + 1] ?? TABS[0]) },
    takesKeys,
    {
      repeatable: true,
    },
  );

  function content() {
    const queue = MODERATION_QUEUES.find((each) => each === tab);
    if (!queue) {
      /** @type {import('react').ComponentType<{ takesKeys: boolean }>} */
      const Other = OTHER_TABS[/** @type {keyof typeof OTHER_TABS} */ (tab)];
      return <Other takesKeys={takesKeys} />;
    }
    const busy = MODERATION_QUEUES.find((other) => other !== queue && counts[other]);
    const goOn = busy && {
      label: moderationStrings.goTo(moderationStrings.tabs[busy]),
      onPress: () => setTab(busy),
    };
    return (
      <QueueTab
        key={queue}
        queue={queue}
        count={counts[queue] ?? 0}
        takesKeys={takesKeys}
        goOn={goOn}
      />
    );
  }

  const actions = !hasProfile && (
    <>
      <IconButton
        icon="person-add-outline"
        label={moderationStrings.createProfile}
        onPress={() => navigation.navigate('Onboarding')}
      />
      <IconButton
        icon="settings-outline"
        label={navigationStrings.titles.Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      padded={false}
      title={wide || hasProfile ? navigationStrings.titles.ModeratorQueue : moderationStrings.title}
      actions={actions}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        <SegmentedTabs
          value={tab}
          onChange={setTab}
          tabs={TABS.map((value) => ({
            value,
            label: moderationStrings.tabWithCount(value, counts[value]),
          }))}
        />
      </ScrollView>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexDirection: 'column',
    minWidth: TABS.length * TAB_WIDTH,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
