import { identity, optionalEmail } from '@lab/core/api/account';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMe, useUpdateMe } from '../../infra/use-me';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import {
  IDENTITY_FIELDS,
  identityDraft,
  IdentityFields,
  IdentitySaveError,
} from '../people/identity-fields';
import { OwnEmailField } from './own-email-field';

const personalForm = identity.extend({ email: optionalEmail });

export function PersonalDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const me = useMe();
  const save = useUpdateMe();
  const defaultValues: z.input<typeof personalForm> = {
    ...identityDraft(me),
    email: me.email ?? '',
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: personalForm },
    onSubmit: ({ value }) => save.mutate(value, { onSuccess: onClose }),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('profile.personalData')}
        saving={save.isPending}
        failure={<IdentitySaveError error={save.error} />}
        onClose={onClose}
      >
        <Text variant="secondary" color="muted">
          {t('identity.editNote')}
        </Text>
        <IdentityFields own form={form} fields={IDENTITY_FIELDS} saveError={save.error} />
        <OwnEmailField form={form} fields={{ email: 'email' }} />
      </form.Sheet>
    </form.AppForm>
  );
}
