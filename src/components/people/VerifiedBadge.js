import { View } from 'react-native';
import { commonStrings } from '../../common/strings/common';
import { Icon } from '../basics/Icon';

/** @param {{ size?: number, onPhoto?: boolean }} props */
export function VerifiedBadge({ size = 20, onPhoto }) {
  return (
    <View accessible role="img" aria-label={commonStrings.verified}>
      <Icon name="shield-checkmark" size={size} color={onPhoto ? 'onPhoto' : 'accent'} />
    </View>
  );
}
