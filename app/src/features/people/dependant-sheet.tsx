import {
  addDependant,
  getMe,
  identity,
  removeDependant,
  updateDependant,
  type Dependant,
  type Identity,
} from '@lab/core/api/account';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../infra/services';
import { useAccountChange } from '../../infra/use-me';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import {
  IDENTITY_FIELDS,
  identityDraft,
  IdentityFields,
  IdentitySaveError,
} from './identity-fields';

interface Props {
  /** The one to edit. Without it, the sheet adds a person. */
  dependant?: Dependant;
  onAdded?: (id: string) => void;
  onClose: () => void;
}

export function DependantSheet({ dependant, onAdded, onClose }: Props): ReactNode {
  const { t } = useTranslation('account');
  const api = useApi();
  const save = useAccountChange(async (body: Identity) => {
    if (dependant) {
      await api.call(updateDependant, { params: { id: dependant.id }, body });
    } else {
      const { id } = await api.call(addDependant, { body });
      onAdded?.(id);
    }
    return api.call(getMe);
  });
  const remove = useAccountChange(async (id: string) => {
    await api.call(removeDependant, { params: { id } });
    return api.call(getMe);
  });
  const form = useAppForm({
    defaultValues: identityDraft(dependant),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: identity },
    onSubmit: ({ value }) => save.mutate(value, { onSuccess: onClose }),
  });

  async function askToRemove({ id, name }: Dependant): Promise<void> {
    const agreed = await confirm({
      title: t('people.removeTitle', { name }),
      message: t('people.removeMessage'),
      action: t('people.removeAction'),
      destructive: true,
    });
    if (agreed) remove.mutate(id, { onSuccess: onClose });
  }

  return (
    <form.AppForm>
      <form.Sheet
        title={t(dependant ? 'people.edit' : 'people.add')}
        saving={save.isPending}
        failure={<IdentitySaveError error={remove.error ?? save.error} />}
        onClose={onClose}
      >
        {dependant && (
          <Text variant="secondary" color="muted">
            {t('identity.editNote')}
          </Text>
        )}
        <IdentityFields form={form} fields={IDENTITY_FIELDS} saveError={save.error} />
        {dependant && (
          <Button
            needsNetwork
            variant="danger"
            label={t('people.remove')}
            loading={remove.isPending}
            onPress={() => askToRemove(dependant)}
          />
        )}
      </form.Sheet>
    </form.AppForm>
  );
}
