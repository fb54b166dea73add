import { LinkingContext } from '@react-navigation/native';
import { use } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { noticesStrings as strings } from '../../common/strings/notices';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/StateViews';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { useGetNoticesInfiniteQuery } from '../../redux/notices/noticesApi';
import { openPath } from '../../utils/openPath';
import { NoticeRow } from './NoticeRow';
import { useNewThisVisit } from './useNewThisVisit';

const OWN_PATH = '/notices';

/** @param {import('../../common/routes').ScreenProps<'Notices'>} props */
export function NoticesScreen({ navigation }) {
  const notices = useGetNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const addresses = use(LinkingContext).options?.config;
  const newIds = useNewThisVisit();

  return (
    <Screen
      title={navigationStrings.titles.Notices}
      actions={
        <IconButton
          icon="options-outline"
          label={strings.settings}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
      scroll={false}
      padded={false}
    >
      <PagedList
        query={notices}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            isNew={newIds.includes(item.id)}
            onPress={
              item.path === OWN_PATH ? undefined : () => openPath(navigation, item.path, addresses)
            }
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={strings.emptyTitle}
            message={strings.empty}
          />
        }
      />
    </Screen>
  );
}
