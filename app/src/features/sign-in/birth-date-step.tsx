import { identity } from '@lab/core/api/account';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useAppForm } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Obstacle, useFieldRefusal } from './refusals';
import { SignInFrame } from './sign-in-frame';

export interface Proof {
  birthDate?: string;
  notMine?: true;
}

interface Props {
  error: unknown;
  checking: boolean;
  onAnswer: (proof: Proof) => void;
  onBack: () => void;
}

const proofForm = identity.pick({ birthDate: true });

/** Carriers give idle numbers to new people, so an idle account asks for more than a code. */
export function BirthDateStep({ error, checking, onAnswer, onBack }: Props): ReactNode {
  const { t } = useTranslation('account');
  const refusal = useFieldRefusal('birthDate', error);
  const form = useAppForm({
    defaultValues: { birthDate: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: proofForm },
    onSubmit: ({ value }) => onAnswer(value),
  });

  async function disown(): Promise<void> {
    const agreed = await confirm({
      title: t('signIn.newAccountTitle'),
      message: t('signIn.newAccountMessage'),
      action: t('signIn.newAccountAction'),
    });
    if (agreed) onAnswer({ notMine: true });
  }

  return (
    <SignInFrame title={t('signIn.proofTitle')} message={t('signIn.proofMessage')}>
      <form.AppField name="birthDate">
        {(field) => <field.Date yearFirst label={t('identity.birthDate')} error={refusal} />}
      </form.AppField>
      <Obstacle error={error} lockedFor={0} />
      <form.AppForm>
        <form.Submit label={t('signIn.submit')} needsNetwork={false} loading={checking} />
      </form.AppForm>
      <Column>
        <Button variant="text" label={t('signIn.notMine')} disabled={checking} onPress={disown} />
        <Button variant="text" label={t('signIn.changePhone')} onPress={onBack} />
      </Column>
    </SignInFrame>
  );
}
