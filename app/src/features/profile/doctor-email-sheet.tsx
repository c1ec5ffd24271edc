import { updateMe } from '@lab/core/api/account';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMe, useUpdateMe } from '../../infra/use-me';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { EMAIL_INPUT } from '../../ui/text-field';

const doctorForm = updateMe.body.pick({ doctorEmail: true });

export function DoctorEmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const save = useUpdateMe();
  const defaultValues: z.input<typeof doctorForm> = { doctorEmail: useMe().doctorEmail ?? '' };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: doctorForm },
    onSubmit: ({ value }) => save.mutate(value, { onSuccess: onClose }),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('profile.doctor')}
        saving={save.isPending}
        failure={<ErrorBanner error={save.error} />}
        onClose={onClose}
      >
        <form.AppField name="doctorEmail">
          {(field) => (
            <field.Text
              {...EMAIL_INPUT}
              autoFocus
              label={t('profile.doctorEmail')}
              hint={t('profile.doctorEmailHint')}
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
