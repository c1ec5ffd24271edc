import { dismissWaiting, type WaitingItem } from '@lab/core/api/lab-feed';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../infra/services';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { useDeskChange } from '../operator/desk-queries';

export function DismissSheet({
  item,
  onClose,
}: {
  item: WaitingItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['labFeed', 'operator']);
  const api = useApi();
  const dismiss = useDeskChange((body: { reason: string }) =>
    api.call(dismissWaiting, { params: { id: item.id }, body }),
  );
  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: dismissWaiting.body },
    onSubmit: ({ value }) => dismiss.mutate(value),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('dismiss.title')}
        action={t('dismiss.action')}
        saving={dismiss.isPending}
        failure={<ErrorBanner error={dismiss.error} />}
        onClose={onClose}
      >
        <form.AppField name="reason">
          {(field) => (
            <field.Text
              autoFocus
              label={t('operator:reason.label')}
              hint={t('operator:reason.hidden')}
            />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
