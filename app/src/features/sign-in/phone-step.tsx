import { requestCode } from '@lab/core/api/auth';
import { revalidateLogic } from '@tanstack/react-form';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../ui/card';
import { useAppForm } from '../../ui/form';
import { ListRow } from '../../ui/list-row';
import { Obstacle, useFieldRefusal } from './refusals';
import { SignInFrame } from './sign-in-frame';
import { useCountdown } from './use-countdown';
import { useRequestCode } from './use-request-code';

const phoneForm = requestCode.body.pick({ phone: true });

export function PhoneStep({
  lastPhone,
  onSent,
}: {
  lastPhone: string;
  onSent: (phone: string) => void;
}): ReactNode {
  const { t } = useTranslation('account');
  const [lockedFor, lock] = useCountdown();
  const request = useRequestCode(lock);
  const refusal = useFieldRefusal('phone', request.error);
  const form = useAppForm({
    defaultValues: { phone: lastPhone },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: phoneForm },
    onSubmit({ value }) {
      // A second code would void the first, which is already on its way.
      if (!request.isPending)
        request.mutate(value.phone, { onSuccess: ({ phone }) => onSent(phone) });
    },
  });
  return (
    <SignInFrame title={t('signIn.title')} message={t('signIn.intro')}>
      <form.AppField name="phone">
        {(field) => (
          <field.Text
            label={t('signIn.phone')}
            icon={Phone}
            placeholder="+7 900 000-00-00"
            inputMode="tel"
            autoComplete="tel"
            error={field.state.value === request.variables ? refusal : undefined}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Obstacle error={request.error} lockedFor={lockedFor} />
      <form.AppForm>
        <form.Submit label={t('signIn.getCode')} needsNetwork={false} loading={request.isPending} />
      </form.AppForm>
      <RowsCard>
        <ListRow icon={House} title={t('signIn.offers.order')} />
        <ListRow icon={ChartLine} title={t('signIn.offers.read')} />
        <ListRow icon={Send} title={t('signIn.offers.send')} />
      </RowsCard>
    </SignInFrame>
  );
}
