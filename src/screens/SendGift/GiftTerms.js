import { View } from 'react-native';
import { sendGiftStrings } from '../../common/strings/gifts';
import { Text } from '../../components/basics/Text';

/** It stays beside the button, so nobody confirms a gift without having been shown it. */
export function GiftTerms() {
  return (
    <View>
      {Object.values(sendGiftStrings.terms).map((line) => (
        <Text
          key={line}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}
