import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CAUSE_IDS } from '../../common/rules';
import { editProfileStrings as strings } from '../../common/strings/myProfile';
import { Button } from '../../components/buttons/Button';
import { CauseChips } from '../../components/people/CauseChips';
import { Sheet } from '../../components/overlays/Sheet';
import { CauseNoteField } from '../shared/profile/CauseNoteField';
import { CauseCount, CausePicker } from '../shared/profile/CausePicker';

/**
 * The chosen causes and their lines, with the long list to choose from kept in a sheet.
 * @param {{ control: import('../../common/forms/profile').ProfileControl }} props
 */
export function CausesField({ control }) {
  const causeIds = useWatch({ control, name: 'causeIds' });
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <CauseChips causeIds={causeIds} />
      <Button
        variant="secondary"
        icon="heart-outline"
        label={strings.changeCauses}
        onPress={() => setOpen(true)}
      />
      {causeIds
        .filter((id) => CAUSE_IDS.includes(id))
        .map((id) => (
          <CauseNoteField key={id} control={control} causeId={id} />
        ))}
      <Sheet
        visible={open}
        title={strings.causes}
        onClose={close}
        footer={
          <>
            <CauseCount control={control} />
            <Button label={strings.done} onPress={close} />
          </>
        }
      >
        <CausePicker control={control} />
      </Sheet>
    </>
  );
}
