import { identity, optionalEmail } from '@lab/core/api/account';
import { catalogueId } from '@lab/core/api/fields';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMe, useRefreshedMe, useUpdateMe } from '../../infra/use-me';
import { Button } from '../../ui/button';
import { useAppForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { CityField } from '../cities/city-field';
import {
  IDENTITY_FIELDS,
  identityDraft,
  IdentityFields,
  IdentitySaveError,
} from '../people/identity-fields';
import { useSignOut } from '../sign-in/use-sign-out';
import { OwnEmailField } from './own-email-field';

const setupForm = identity.extend({ cityId: catalogueId, email: optionalEmail });

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const me = useMe();
  // A new employee may be given the operator's role while this screen is open.
  useRefreshedMe();
  const save = useUpdateMe();
  const signOut = useSignOut();
  const defaultValues: z.input<typeof setupForm> = {
    ...identityDraft(me),
    cityId: me.cityId ?? '',
    email: me.email ?? '',
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: setupForm },
    onSubmit: ({ value }) => save.mutate(value),
  });
  return (
    <Screen
      title={t('setup.title')}
      action={
        <Button
          compact
          variant="text"
          label={t('common:signOut')}
          onPress={signOut}
          style={{ marginHorizontal: -space.md }}
        />
      }
      footer={
        <form.AppForm>
          <IdentitySaveError error={save.error} />
          <form.Refusal />
          <form.Submit label={t('setup.submit')} loading={save.isPending} />
        </form.AppForm>
      }
    >
      <IdentityFields own form={form} fields={IDENTITY_FIELDS} saveError={save.error} />
      <form.AppField name="cityId">{() => <CityField />}</form.AppField>
      <OwnEmailField form={form} fields={{ email: 'email' }} />
    </Screen>
  );
}
