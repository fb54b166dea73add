import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { profileStrings } from '../../../common/strings/profile';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/basics/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { locate } from '../../../utils/device/location';
import { CitySearch } from './CitySearch';

/** @import { Place, ProfileControl } from '../../../common/forms/profile' */

const strings = profileStrings.place;

/**
 * The last three show the city search: by choice, or because there is no location to be had.
 * @typedef {'idle' | 'locating' | 'searching' | 'denied' | 'unavailable'} Status
 */

/** @param {{ control: ProfileControl }} props */
export function PlaceField({ control }) {
  const { field } = useController({ control, name: 'place' });
  const [status, setStatus] = useState(/** @type {Status} */ ('idle'));
  const wantsFix = useRef(false);
  useAnnouncement(field.value?.label);

  /** @param {Place} place */
  function choose(place) {
    setStatus('idle');
    field.onChange(place);
  }

  async function findMe() {
    wantsFix.current = true;
    setStatus('locating');
    const fix = await locate();
    if (!wantsFix.current) return;
    if (fix.status !== 'found') setStatus(fix.status);
    else choose({ label: strings.located, sent: { lat: fix.lat, lng: fix.lng } });
  }

  function search() {
    // A slow fix must not replace the city of someone who gave up waiting for it.
    wantsFix.current = false;
    setStatus('searching');
  }

  return (
    <>
      {field.value && (
        <Card padded={false} role="status">
          <ListRow
            leading={<Icon name="location" color="accent" />}
            title={field.value.label || strings.located}
            trailing={<Icon name="checkmark-circle" color="success" />}
          />
        </Card>
      )}
      <Button
        variant="tinted"
        icon="navigate-outline"
        label={strings.locate}
        busy={status === 'locating'}
        onPress={findMe}
      />
      <Button
        variant="secondary"
        icon="search-outline"
        label={strings.chooseCity}
        onPress={search}
      />
      <Banner icon="lock-closed-outline" message={strings.privacy} />
      {/* In a sheet, so that the candidates have room above the keyboard. */}
      <Sheet
        visible={status !== 'idle' && status !== 'locating'}
        title={strings.chooseCity}
        onClose={() => setStatus('idle')}
      >
        <CitySearch
          reason={status === 'denied' || status === 'unavailable' ? strings[status] : undefined}
          onChoose={choose}
        />
      </Sheet>
    </>
  );
}
