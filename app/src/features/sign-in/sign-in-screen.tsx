import { useState, type ReactNode } from 'react';
import { useAndroidBack } from '../../ui/use-android-back';
import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';

export function SignInScreen(): ReactNode {
  const [{ phone, codeSent }, setStep] = useState({ phone: '', codeSent: false });
  const backToPhone = (): void => setStep({ phone, codeSent: false });
  useAndroidBack(codeSent, backToPhone);

  return codeSent ? (
    <CodeStep phone={phone} onBack={backToPhone} />
  ) : (
    <PhoneStep lastPhone={phone} onSent={(sentTo) => setStep({ phone: sentTo, codeSent: true })} />
  );
}
