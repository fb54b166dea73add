import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { profileStrings } from '../../../common/strings/profile';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { locate } from '../../../utils/device/location';
import { CitySearch } from './CitySearch';

/** @import { TextInput } from 'react-native' */
/** @import { Place, ProfileControl } from '../../../common/forms/profile' */

const strings = profileStrings.place;

/** @typedef {'idle' | 'locating' | 'denied' | 'unavailable'} Status */

/** @param {{ control: ProfileControl }} props */
export function PlaceField({ control }) {
  const { field } = useController({ control, name: 'place' });
  const [status, setStatus] = useState(/** @type {Status} */ ('idle'));
  const search = useRef(/** @type {TextInput | null} */ (null));
  const choices = useRef(0);

  /** @param {Place} place */
  function choose(place) {
    choices.current += 1;
    Keyboard.dismiss();
    setStatus('idle');
    field.onChange(place);
  }

  async function findMe() {
    const choicesBefore = choices.current;
    setStatus('locating');
    const fix = await locate();
    // A slow fix must not replace a city that was chosen while waiting for it.
    if (choices.current !== choicesBefore) return;
    if (fix.status === 'found') {
      choose({ label: strings.located, sent: { lat: fix.lat, lng: fix.lng } });
    } else {
      setStatus(fix.status);
      search.current?.focus();
    }
  }

  return (
    <>
      <Notice tone="success" icon="location" message={field.value?.label} />
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={strings.locate}
        busy={status === 'locating'}
        onPress={findMe}
      />
      <Text variant="small" color="textMuted">
        {strings.privacy}
      </Text>
      {(status === 'denied' || status === 'unavailable') && <Notice message={strings[status]} />}
      <CitySearch ref={search} onChoose={choose} />
    </>
  );
}
