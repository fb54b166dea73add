import { View } from 'react-native';
import { GIFT_COSTS, pledgeFor } from '../../common/rules';
import { sendGiftStrings } from '../../common/strings/gifts';
import { Text } from '../../components/basics/Text';
import { useIsCramped } from '../../components/layout/useIsCramped';
import { usePledgeTerms } from '../shared/usePledgeTerms';

const LINE = /** @type {const} */ ({ align: 'center', maxFontSizeMultiplier: 1.3 });

/**
 * It stays beside the button, so nobody confirms a gift without having been shown it.
 * @param {{ giftTypeId: import('../../common/rules').GiftTypeId }} props
 */
export function GiftTerms({ giftTypeId }) {
  const terms = usePledgeTerms();
  const isCramped = useIsCramped();
  const lines = Object.values(sendGiftStrings.terms);
  return (
    <View>
      {terms?.perCredit && (
        <Text variant="label" color="success" {...LINE}>
          {sendGiftStrings.pledge(pledgeFor(GIFT_COSTS[giftTypeId], terms), terms.testCredits > 0)}
        </Text>
      )}
      {(isCramped ? [lines.join(' ')] : lines).map((line) => (
        <Text key={line} variant="caption" color="textMuted" {...LINE}>
          {line}
        </Text>
      ))}
    </View>
  );
}
