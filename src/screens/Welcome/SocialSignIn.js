import { StyleSheet, View } from 'react-native';
import { space } from '../../common/theme';
import { Banner } from '../../components/feedback/Banner';
import { useSocialSignInMutation } from '../../redux/session/sessionApi';
import { availableProviders } from '../../utils/device/socialSignIn';
import { toFailure } from '../../utils/network/errors';
import { ProviderButton } from './ProviderButton';

/** @param {{ settings: import('../../utils/device/types').ProviderSettings }} props */
export function SocialSignIn({ settings }) {
  const [signIn, { isLoading, error }] = useSocialSignInMutation();
  const providers = availableProviders(settings);
  if (providers.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={isLoading}
          onPress={() => signIn({ provider, settings })}
        />
      ))}
      <Banner tone="error" message={error && toFailure(error).message} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
