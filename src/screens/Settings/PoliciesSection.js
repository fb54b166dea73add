import { Linking } from 'react-native';
import { settingsStrings as strings } from '../../common/strings/settings';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { resolveUrl } from '../../utils/network/resolveUrl';
import { Section } from '../shared/profile/Section';
import { RowsCard } from './RowsCard';

const PAGES = /** @type {const} */ ([
  { page: 'support', icon: 'help-buoy-outline' },
  { page: 'communityRules', icon: 'people-outline' },
  { page: 'childSafety', icon: 'shield-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'terms', icon: 'document-text-outline' },
]);

export function PoliciesSection() {
  const dispatch = useAppDispatch();
  const config = useGetConfigQuery();

  /** @param {string} url a phone with no mail app cannot open a `mailto:` one */
  const open = (url) =>
    Linking.openURL(resolveUrl(url)).catch(() =>
      dispatch(toastShown(strings.linkFailed(url.replace('mailto:', '')), 'error')),
    );

  return (
    <Section title={strings.help}>
      <RowsCard query={config}>
        {({ links }) =>
          PAGES.map(({ page, icon }) => (
            <ListRow
              key={page}
              role="link"
              icon={icon}
              title={strings.links[page]}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => open(links[page])}
            />
          ))
        }
      </RowsCard>
    </Section>
  );
}
