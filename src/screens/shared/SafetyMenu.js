import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { safetyStrings } from '../../common/strings/safety';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { BlockDialog } from './BlockDialog';

/**
 * Report and Block, wherever another person is shown.
 * @param {object} props
 * @param {{ userId: string, displayName: string }} props.person
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {() => void} [props.onBlocked]
 * @param {import('react').ReactNode} [props.children] further rows, which come first
 */
export function SafetyMenu({ person, visible, onClose, onBlocked, children }) {
  /** @type {import('../../common/routes').Navigation} */
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const { userId, displayName } = person;

  function report() {
    onClose();
    navigation.navigate('Report', { userId, displayName });
  }

  function blocked() {
    setConfirming(false);
    onClose();
    onBlocked?.();
  }

  return (
    <Sheet visible={visible} title={displayName} onClose={onClose} padded={false}>
      {children}
      <ListRow
        icon="flag-outline"
        title={safetyStrings.report}
        subtitle={safetyStrings.reportHint}
        aria-label={safetyStrings.report}
        onPress={report}
      />
      <ListRow
        icon="ban-outline"
        title={safetyStrings.block}
        subtitle={safetyStrings.blockHint}
        aria-label={safetyStrings.block}
        destructive
        trailing={null}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <BlockDialog person={person} onBlocked={blocked} onCancel={() => setConfirming(false)} />
      )}
    </Sheet>
  );
}
