import { cancelOrder, type Order } from '@lab/core/api/orders';
import { reason } from '@lab/core/api/results-entry';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../../infra/services';
import { ErrorBanner } from '../../../ui/banner';
import { useAppForm } from '../../../ui/form';
import { useDeskChange } from '../desk-queries';

const cancellation = z.object({ reason });

export function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const cancel = useDeskChange(
    (body: { reason: string }) => api.call(cancelOrder, { params: { id: order.id }, body }),
    { onSuccess: onClose },
  );
  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: cancellation },
    onSubmit: ({ value }) => cancel.mutate(value),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('cancel.title', { number: order.number })}
        action={t('cancel.action')}
        saving={cancel.isPending}
        failure={<ErrorBanner error={cancel.error} />}
        onClose={onClose}
      >
        <form.AppField name="reason">
          {(field) => (
            <field.Text autoFocus multiline label={t('reason.label')} hint={t('reason.shown')} />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
