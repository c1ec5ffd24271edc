import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';

export function SignInScreen(): ReactNode {
  const [{ phone, codeSent }, setStep] = useState({ phone: '', codeSent: false });

  useEffect(() => {
    if (!codeSent || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep({ phone, codeSent: false });
      return true;
    });
    return () => back.remove();
  }, [phone, codeSent]);

  return codeSent ? (
    <CodeStep phone={phone} onBack={() => setStep({ phone, codeSent: false })} />
  ) : (
    <PhoneStep lastPhone={phone} onSent={(sentTo) => setStep({ phone: sentTo, codeSent: true })} />
  );
}
