import { publishResults, type EntrySheet } from '@lab/core/api/results-entry';
import { asWithdrawal, toResultEntry, type Change } from '@lab/core/rules/draft-entry';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../infra/services';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field';
import { useAppForm } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { toast } from '../../../ui/toast';
import { useDeskChange } from '../desk-queries';
import { useDeskWidth } from '../desk-width';
import { KeyHint } from '../key-hint';
import { useShortcuts } from '../keyboard';
import { ActionBar } from '../order/action-bar';
import { OrderFrame } from '../order/order-frame';
import { useJustShown } from '../use-just-shown';
import { explaining, NO_REASONS, revisionsIn, unanswered, type Reasons } from './revisions';
import { EXPLANATION_FIELDS, ExplanationCard } from './explanation-card';
import { ReviewLines } from './review-lines';
import { StepHeading } from './step-heading';

interface Props {
  sheet: EntrySheet;
  changes: Change[];
  /** Someone has changed the order or its draft since the review began. */
  outdated: boolean;
  reasons: Reasons;
  /** Given what to start the next review with. */
  onLeave: (reasons: Reasons) => void;
}

export function ReviewStep({ sheet, changes, outdated, reasons, onLeave }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const { table } = useDeskWidth();
  const justShown = useJustShown();
  const { order, rows, version: expectedVersion } = sheet;
  const form = useAppForm({
    defaultValues: unanswered(changes, reasons),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: explaining(changes) },
    onSubmit(): void {
      if (justShown || outdated || publish.isPending) return;
      publish.mutate(undefined, { onSuccess: finish });
    },
  });
  const explanation = useStore(form.store, ({ values }) => values);
  const isExplained = useStore(form.store, ({ isValid }) => isValid);
  const revisions = revisionsIn(changes, explanation);
  const planned = changes.map((change, place) =>
    revisions[place] === 'withdrawal' ? asWithdrawal(change) : change,
  );
  const publish = useDeskChange((): Promise<unknown> => {
    const results = planned.map((change, place) => {
      const revision = revisions[place];
      return { ...toResultEntry(change), reason: revision && explanation.reasons[revision] };
    });
    const expectedPatient = { ...order.patient, dependantId: order.dependantId };
    const body = { results, expectedVersion, expectedPatient };
    return api.call(publishResults, { params: { id: order.id }, body });
  });

  function finish(): void {
    const leavesValues = changes.some(
      ({ outcome }, place) => outcome.kind !== planned[place]?.outcome.kind,
    );
    const done = revisions.every((each) => each === 'withdrawal') ? 'withdrawn' : 'done';
    toast(t(`review.${leavesValues ? 'publishNext' : done}`));
    onLeave(NO_REASONS);
  }
  function goBack(): void {
    if (!publish.isPending) onLeave(explanation.reasons);
  }
  useShortcuts({ Escape: goBack, 'Ctrl+Enter': () => form.handleSubmit() });

  const isStale = outdated && !publish.isPending && !publish.isSuccess;
  const changed = new Set(changes.map(({ row }) => row));
  const awaited = rows.filter(
    (row) => !row.current && !row.notPerformed && !changed.has(row),
  ).length;
  const keys = table && (
    <Row wrap gap="xl">
      <KeyHint keys={['Esc']} label={t('keys.back')} />
      <KeyHint keys={['Ctrl + Enter']} label={t('keys.publish')} />
    </Row>
  );
  const failure = isStale ? (
    <Banner message={t('errors.report_changed')} />
  ) : !isExplained ? (
    <FieldError message={t('errors.reason_required')} />
  ) : (
    publish.error && <ErrorBanner error={publish.error} />
  );
  const footer = (
    <ActionBar note={failure ?? keys}>
      <Row wrap gap="md">
        <Button grow variant="outline" label={t('review.back')} onPress={goBack} />
        <form.Submit
          grow
          icon={Send}
          label={t('review.publish')}
          disabled={justShown || isStale}
          loading={publish.isPending}
        />
      </Row>
    </ActionBar>
  );

  return (
    <form.AppForm>
      <OrderFrame order={order} footer={footer}>
        <StepHeading
          step={publish.isPending ? 'publication' : 'review'}
          title={t('review.title')}
          note={t('review.values', { count: changes.length })}
        />
        {awaited > 0 && (
          <Banner
            tone="accent"
            icon={Hourglass}
            message={t('review.awaited', { count: awaited })}
          />
        )}
        {changes.some(({ row }) => row.current) && (
          <ExplanationCard form={form} fields={EXPLANATION_FIELDS} changes={changes} />
        )}
        <ReviewLines order={order} changes={planned} />
      </OrderFrame>
    </form.AppForm>
  );
}
