import { useState } from 'react';
import { welcomeStrings } from '../../common/strings/welcome';
import { Screen } from '../../components/layout/Screen';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  codeAbandoned,
  codeAwaited,
  isStillValid,
  selectAwaitedCode,
} from '../../redux/session/awaitedCodeSlice';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../redux/session/sessionApi';
import { CodeStep } from '../shared/emailCode/CodeStep';
import { EmailStep } from '../shared/emailCode/EmailStep';
import { useHardwareBack } from '../shared/useHardwareBack';
import { DemoEntry } from './DemoEntry';
import { Hero } from './Hero';
import { LegalLine } from './LegalLine';
import { SignedOutBanner } from './SignedOutBanner';
import { SocialSignIn } from './SocialSignIn';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  const { data: config } = useGetConfigQuery();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const awaited = useAppSelector(selectAwaitedCode);
  const [openedAt] = useState(Date.now);
  const isCodeStep = isStillValid(awaited, openedAt);
  const changeEmail = () => void dispatch(codeAbandoned());
  useHardwareBack(isCodeStep ? changeEmail : undefined);
  const step = { labels: welcomeStrings, email: awaited.email, requestCode };

  if (isCodeStep) {
    return (
      <Screen key="code" onBack={changeEmail}>
        <CodeStep
          {...step}
          whyNotSent={awaited.whyNotSent}
          verifyCode={verifyCode}
          onChangeEmail={changeEmail}
        />
      </Screen>
    );
  }
  return (
    <Screen key="email">
      <SignedOutBanner supportUrl={config?.links.support} />
      <Hero />
      <EmailStep
        {...step}
        onNext={(email, whyNotSent) =>
          dispatch(codeAwaited({ email, whyNotSent, since: Date.now() }))
        }
      />
      {config && <SocialSignIn settings={config.providers} />}
      <LegalLine links={config?.links} />
      {config?.demo && <DemoEntry />}
    </Screen>
  );
}
