import { storeStrings } from '../../common/strings/store';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useOpenLink } from '../shared/useOpenLink';

const STORES = /** @type {const} */ ([
  { id: 'appStore', icon: 'logo-apple' },
  { id: 'playStore', icon: 'logo-google-playstore' },
]);

/** A browser cannot sell credits, so it leads to the apps that can. */
export function PhoneApps() {
  const links = useGetConfigQuery().data?.storeLinks;
  const openLink = useOpenLink();
  return (
    <Banner icon="phone-portrait-outline" message={storeStrings.phoneOnly}>
      {STORES.map(({ id, icon }) => {
        const url = links?.[id];
        if (!url) return null;
        const label = storeStrings.phoneApps[id];
        const open = () => openLink(url);
        return <Button key={id} variant="secondary" icon={icon} label={label} onPress={open} />;
      })}
    </Banner>
  );
}
