import { verifyCode } from '@lab/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/language';
import { errorCode } from '../../infra/api-error';
import { useApi } from '../../infra/services';
import { beginSession } from '../../infra/session';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { space, typography } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { BirthDateStep, type Proof } from './birth-date-step';
import { lockSeconds, Obstacle, useFieldRefusal } from './refusals';
import { SignInFrame } from './sign-in-frame';
import { spacedPhone } from './spaced-phone';
import { useCountdown } from './use-countdown';
import { useRequestCode } from './use-request-code';

const CODE_LENGTH = 6;
const RESEND_AFTER_SECONDS = 30;

export function CodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const api = useApi();
  const locale = useLocale();
  const [code, setCode] = useState('');
  const [wrongCode, setWrongCode] = useState<string>();
  const [needsProof, setNeedsProof] = useState(false);
  const [lockedFor, lock] = useCountdown();
  const [resendIn, holdResend] = useCountdown(RESEND_AFTER_SECONDS);
  const resend = useRequestCode(lock);
  const verify = useMutation({
    mutationFn: (answers: { code: string } & Proof) =>
      api.call(verifyCode, { body: { phone, locale, ...answers } }),
    onSuccess: beginSession,
    onError(error, answers) {
      lock(lockSeconds(error));
      if (errorCode(error) === 'code_incorrect') setWrongCode(answers.code);
      if (errorCode(error) === 'birth_date_required') setNeedsProof(true);
      // A lock voids the code, and a code may expire while the birth date is being typed.
      if (lockSeconds(error) > 0 || errorCode(error) === 'code_incorrect') setNeedsProof(false);
    },
  });
  const refusal = useFieldRefusal('code', verify.error);

  function type(typed: string): void {
    const all = typed.replace(/\D/g, '');
    // Digits typed or pasted after a wrong code begin the next try. A phone's field may
    // report several of them before it has dropped that code.
    const next = wrongCode && all.startsWith(wrongCode) ? all.slice(CODE_LENGTH) : '';
    const digits = (next || all).slice(0, CODE_LENGTH);
    if (digits === code || verify.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verify.mutate({ code: digits });
    else verify.reset();
  }

  function startOver(): void {
    setCode('');
    verify.reset();
    holdResend(RESEND_AFTER_SECONDS);
    toast(t('signIn.resent'));
  }

  if (needsProof) {
    return (
      <BirthDateStep
        error={verify.error}
        checking={verify.isPending}
        onAnswer={(proof) => verify.mutate({ code, ...proof })}
        onBack={onBack}
      />
    );
  }
  const wait = Math.max(resendIn, lockedFor);
  return (
    <SignInFrame
      title={t('signIn.codeTitle')}
      message={t('signIn.codeSent', { phone: spacedPhone(phone) })}
    >
      <TextField
        autoFocus
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        readOnly={lockedFor > 0}
        value={code}
        onChangeText={type}
        error={refusal}
        style={styles.code}
      />
      <Obstacle error={resend.error ?? verify.error} lockedFor={lockedFor} />
      <Button
        label={t('signIn.submit')}
        disabled={code.length < CODE_LENGTH || lockedFor > 0}
        loading={verify.isPending}
        onPress={() => verify.mutate({ code })}
      />
      <Column>
        <Button
          variant="text"
          label={wait > 0 ? t('signIn.resendIn', { seconds: wait }) : t('signIn.resend')}
          disabled={wait > 0}
          loading={resend.isPending}
          onPress={() => resend.mutate(phone, { onSuccess: startOver })}
        />
        <Button variant="text" label={t('signIn.changePhone')} onPress={onBack} />
      </Column>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.value, letterSpacing: space.sm, textAlign: 'center' },
});
