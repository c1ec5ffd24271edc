import type { WaitingItem } from '@lab/core/api/lab-feed';
import { REVISIONS } from '@lab/core/rules/draft-entry';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { explained, NO_EXPLANATION } from './explanation';
import { useRelease } from './use-release';
import { WaitingValues } from './waiting-values';

export function ReplaceSheet({
  item,
  onClose,
}: {
  item: WaitingItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['labFeed', 'operator']);
  const release = useRelease(item);
  const form = useAppForm({
    defaultValues: NO_EXPLANATION,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: explained },
    onSubmit: ({ value: { kind, reason } }) =>
      release.mutate({ replacement: { reason, withdraw: kind === 'withdrawal' } }),
  });
  const withdraws = useStore(form.store, ({ values }) => values.kind === 'withdrawal');
  const kinds = REVISIONS.map((value) => ({
    value,
    label: t(`operator:review.${value}.label`),
  }));
  return (
    <form.AppForm>
      <form.Sheet
        title={t('replace.title')}
        action={t('release.action')}
        saving={release.isPending}
        failure={<ErrorBanner error={release.error} />}
        onClose={onClose}
      >
        <WaitingValues item={item} />
        <form.AppField name="kind">
          {(field) => <field.Choice label={t('operator:review.which')} options={kinds} />}
        </form.AppField>
        <form.AppField name="reason">
          {(field) => (
            <field.Text
              label={t('operator:reason.label')}
              hint={t(withdraws ? 'operator:reason.hidden' : 'operator:reason.shown')}
            />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
