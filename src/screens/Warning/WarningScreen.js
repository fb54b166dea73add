import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { appealStrings } from '../../common/strings/appeal';
import { navigationStrings } from '../../common/strings/navigation';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { TextLink } from '../../components/buttons/TextLink';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useAcknowledgeWarningMutation } from '../../redux/appeals/appealsApi';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { meChanged, selectMe } from '../../redux/me/slice';
import { toFailure } from '../../utils/network/errors';
import { ModeratorsReason } from '../shared/ModeratorsReason';

/**
 * It stays until the warning is acknowledged, on any device, or withdrawn.
 * @param {import('../../common/routes').ScreenProps<'Warning'>} props
 */
export function WarningScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectMe)?.warning;
  const support = useGetConfigQuery().data?.links.support;
  const [acknowledge, { isLoading, error }] = useAcknowledgeWarningMutation();
  usePreventRemove(Boolean(warning), () => {});
  useEffect(() => {
    if (!warning && navigation.canGoBack()) navigation.goBack();
  }, [navigation, warning]);
  if (!warning) return null;

  const { id, reason } = warning;
  async function confirm() {
    if (!(await acknowledge(id)).error) dispatch(meChanged({ warning: null }));
  }

  const footer = (
    <>
      <Banner tone="error" message={error && toFailure(error).message} />
      <Button label={appealStrings.acknowledge} busy={isLoading} onPress={confirm} />
    </>
  );

  return (
    <Screen title={navigationStrings.titles.Warning} onBack={null} footer={footer}>
      <Text variant="title" heading={2}>
        {appealStrings.warningTitle}
      </Text>
      <ModeratorsReason reason={reason} />
      <Text>{appealStrings.warningMessage}</Text>
      {support && (
        <Text>
          <TextLink url={support} label={appealStrings.warningAppeal} />
        </Text>
      )}
    </Screen>
  );
}
