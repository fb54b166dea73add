import { welcomeStrings } from '../../common/strings/welcome';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/basics/Text';
import { TextLink } from '../../components/buttons/TextLink';
import { useAppSelector } from '../../redux/hooks';
import { selectSessionStatus } from '../../redux/session/slice';

/**
 * Says why, when it was not the member who signed out.
 * @param {{ supportUrl?: string }} props
 */
export function SignedOutBanner({ supportUrl }) {
  const status = useAppSelector(selectSessionStatus);
  if (status === 'expired') return <Banner message={welcomeStrings.ended.expired} />;
  if (status !== 'blocked') return null;
  return (
    <Banner tone="error" message={welcomeStrings.ended.blocked}>
      {supportUrl && (
        <Text variant="label" align="center">
          <TextLink url={supportUrl} label={welcomeStrings.contactSupport} />
        </Text>
      )}
    </Banner>
  );
}
