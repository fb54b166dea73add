import { Linking, Platform, Text } from 'react-native';
import { makeStyles } from '../../common/theme';
import { resolveUrl } from '../../utils/network/resolveUrl';
import { webProps } from '../browser/webProps';

/**
 * A link within a Text, whose size it takes. It opens outside the app.
 * @param {{ url: string, label: string }} props
 */
export function TextLink({ url, label }) {
  const href = resolveUrl(url);
  return (
    <Text
      role="link"
      onPress={Platform.OS === 'web' ? undefined : () => Linking.openURL(href)}
      {...webProps({ href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } })}
      style={useStyles().link}
    >
      {label}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
