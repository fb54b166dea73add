import { useState } from 'react';
import { navigationStrings } from '../../common/strings/navigation';
import { changeEmailStrings as strings } from '../../common/strings/settings';
import { Text } from '../../components/basics/Text';
import { Screen } from '../../components/layout/Screen';
import {
  useChangeEmailMutation,
  useRequestEmailChangeMutation,
} from '../../redux/account/accountApi';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectMe } from '../../redux/me/slice';
import { toastShown } from '../../redux/toasts/slice';
import { CodeStep } from '../shared/emailCode/CodeStep';
import { EmailStep } from '../shared/emailCode/EmailStep';

/** @typedef {{ email: string, isCodeStep?: boolean, whyNotSent?: string }} Progress */

/** @param {import('../../common/routes').ScreenProps<'ChangeEmail'>} props */
export function ChangeEmailScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => selectMe(state)?.user.email);
  const [requestCode] = useRequestEmailChangeMutation();
  const [changeEmail] = useChangeEmailMutation();
  const [{ email, isCodeStep, whyNotSent }, setProgress] = useState(
    /** @type {Progress} */ ({ email: '' }),
  );
  const step = { labels: strings, email, requestCode };

  /** @param {{ email: string, code: string }} body */
  async function verifyCode(body) {
    const answer = await changeEmail(body);
    if (!answer.error) {
      dispatch(toastShown(strings.done(email), 'success'));
      if (navigation.isFocused()) navigation.goBack();
    }
    return answer;
  }

  return (
    <Screen title={navigationStrings.titles.ChangeEmail}>
      {isCodeStep ? (
        <CodeStep
          {...step}
          whyNotSent={whyNotSent}
          verifyCode={verifyCode}
          onChangeEmail={() => setProgress({ email })}
        />
      ) : (
        <>
          {current && <Text variant="bodyStrong">{strings.current(current)}</Text>}
          <Text color="textMuted">{strings.lead}</Text>
          <EmailStep
            {...step}
            onNext={(sentTo, why) =>
              setProgress({ email: sentTo, isCodeStep: true, whyNotSent: why })
            }
          />
        </>
      )}
    </Screen>
  );
}
