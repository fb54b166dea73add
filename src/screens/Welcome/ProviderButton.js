import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { welcomeStrings } from '../../common/strings/welcome';
import { radius, size, space, useTheme } from '../../common/theme';
import { GOOGLE_MARK, PROVIDER_COLORS } from '../../common/theme/providerBrands';
import { Decoration } from '../../components/basics/Decoration';
import { Text } from '../../components/basics/Text';
import { Touchable } from '../../components/buttons/Touchable';

/**
 * Apple and Google each prescribe their button's colours, mark and wording.
 * @param {{ provider: import('../../utils/device/types').Provider, disabled: boolean, onPress: () => void }} props
 */
export function ProviderButton({ provider, ...press }) {
  const { ink, ...ground } = PROVIDER_COLORS[provider][useTheme().dark ? 'dark' : 'light'];
  return (
    <Touchable {...press} style={[styles.button, ground]}>
      <Decoration>
        {provider === 'apple' ? (
          <Ionicons name="logo-apple" size={22} color={ink} />
        ) : (
          <Svg width={20} height={20} viewBox="0 0 48 48">
            {GOOGLE_MARK.map((part) => (
              <Path key={part.fill} {...part} />
            ))}
          </Svg>
        )}
      </Decoration>
      <Text variant="bodyStrong" style={[styles.label, { color: ink }]}>
        {welcomeStrings.continueWith[provider]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
