import { emailReport } from '@lab/core/api/results';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../../infra/use-me';
import { ErrorBanner } from '../../../ui/banner';
import { useAppForm } from '../../../ui/form';
import { EMAIL_INPUT } from '../../../ui/text-field';
import { useSendReport } from './use-send-report';

export function SendSheet({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('results');
  const { doctorEmail } = useMe();
  const updateMe = useUpdateMe();
  const send = useSendReport(orderId);
  const form = useAppForm({
    defaultValues: { email: doctorEmail ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: emailReport.body },
    onSubmit({ value }) {
      if (send.isPending) return;
      send.mutate(value.email.trim(), {
        onSuccess(sent, email) {
          if (!sent) return;
          if (email !== doctorEmail) updateMe.mutate({ doctorEmail: email });
          onClose();
        },
      });
    },
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('send.action')}
        action={t('send.submit')}
        saving={send.isPending}
        failure={<ErrorBanner error={send.error} />}
        onClose={onClose}
      >
        <form.AppField name="email">
          {(field) => (
            <field.Text
              {...EMAIL_INPUT}
              label={t('send.email')}
              hint={t('send.hint')}
              autoFocus
              enterKeyHint="send"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
