import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useGetConfigQuery } from '../../redux/config/configApi';
import { useHardwareBack } from '../shared/useHardwareBack';
import { CodeStep } from './CodeStep';
import { DemoEntry } from './DemoEntry';
import { EmailStep } from './EmailStep';
import { Hero } from './Hero';
import { LegalLine } from './LegalLine';
import { SignedOutBanner } from './SignedOutBanner';
import { SocialSignIn } from './SocialSignIn';

export function WelcomeScreen() {
  const { data: config } = useGetConfigQuery();
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  const changeEmail = () => setProgress({ email, codeSent: false });
  useHardwareBack(codeSent ? changeEmail : undefined);

  if (codeSent) {
    return (
      <Screen key="code" onBack={changeEmail}>
        <CodeStep email={email} demo={Boolean(config?.demo)} onChangeEmail={changeEmail} />
      </Screen>
    );
  }
  return (
    <Screen key="email">
      <SignedOutBanner supportUrl={config?.links.support} />
      <Hero />
      <EmailStep
        email={email}
        onSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })}
      />
      {config && <SocialSignIn settings={config.providers} />}
      <LegalLine links={config?.links} />
      {config?.demo && <DemoEntry />}
    </Screen>
  );
}
