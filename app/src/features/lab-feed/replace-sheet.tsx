import type { WaitingItem } from '@lab/core/api/lab-feed';
import { revisionBy, rowsOnOffer } from '@lab/core/rules/waiting-result';
import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import { EXPLANATION_FIELDS, ExplanationCard } from '../operator/explanation-card';
import { explaining, NO_REASONS, revisionsIn, unanswered } from '../operator/revisions';
import { useRelease } from './use-release';
import { onlyWithdraws } from './waiting-state';
import { WaitingValues } from './waiting-values';

export function ReplaceSheet(props: { item: WaitingItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation('labFeed');
  const format = useFormat();
  // It holds still, so that each answer is about the value that was read.
  const [item] = useState(props.item);
  const release = useRelease(item);
  const offered = rowsOnOffer(item);
  const revised = item.rows.map((row) => ({
    name: row.name,
    published: format.decimal(row.published?.display ?? ''),
    revision: offered.includes(row) ? revisionBy(row) : null,
  }));
  const form = useAppForm({
    defaultValues: unanswered(revised, NO_REASONS),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: explaining(revised) },
    onSubmit({ value }) {
      const replacements = revisionsIn(revised, value).map((revision) =>
        revision ? { reason: value.reasons[revision], withdraw: revision === 'withdrawal' } : null,
      );
      release.mutate({ replacements, expectedVersion: item.order?.reportVersion });
    },
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('replace.title')}
        action={t(onlyWithdraws(item) ? 'replace.withdraw' : 'release.action')}
        saving={release.isPending}
        failure={<ErrorBanner error={release.error} />}
        onClose={props.onClose}
      >
        <Text strong>
          {t('replace.whose', { name: item.order?.patient.name, number: item.order?.number })}
        </Text>
        <WaitingValues whole item={{ ...item, rows: offered }} />
        <ExplanationCard form={form} fields={EXPLANATION_FIELDS} revised={revised} />
      </form.Sheet>
    </form.AppForm>
  );
}
