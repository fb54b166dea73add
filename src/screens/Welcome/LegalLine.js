import { welcomeStrings } from '../../common/strings/welcome';
import { Text } from '../../components/basics/Text';
import { TextLink } from '../../components/buttons/TextLink';

const { legal } = welcomeStrings;

/** @param {{ links?: import('../../common/rules').PublicConfig['links'] }} props */
export function LegalLine({ links }) {
  /** @param {'terms' | 'communityRules' | 'privacy'} page */
  const link = (page) => (links ? <TextLink url={links[page]} label={legal[page]} /> : legal[page]);
  return (
    <Text variant="caption" color="textMuted" align="center">
      {legal.accept}
      {link('terms')}
      {legal.and}
      {link('communityRules')}
      {legal.see}
      {link('privacy')}
      {legal.end}
    </Text>
  );
}
