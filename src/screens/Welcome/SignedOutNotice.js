import { welcomeStrings } from '../../common/strings/welcome';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useAppSelector } from '../../redux/hooks';
import { selectSessionStatus } from '../../redux/session/slice';

/**
 * Says why, when it was not the member who signed out.
 * @param {{ supportUrl?: string }} props
 */
export function SignedOutNotice({ supportUrl }) {
  const status = useAppSelector(selectSessionStatus);
  if (status === 'expired') return <Notice message={welcomeStrings.ended.expired} />;
  if (status !== 'blocked') return null;
  return (
    <Notice tone="error" message={welcomeStrings.ended.blocked}>
      {supportUrl && (
        <Text variant="label" align="center">
          <TextLink url={supportUrl} label={welcomeStrings.contactSupport} />
        </Text>
      )}
    </Notice>
  );
}
