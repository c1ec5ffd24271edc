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
import { Card } from '../../../ui/card';
import { useAppForm } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { useDeskChange } from '../desk-queries';
import { useDeskWidth } from '../desk-width';
import { KeyHint } from '../key-hint';
import { useShortcuts } from '../keyboard';
import { ActionBar } from '../order/action-bar';
import { OrderFrame } from '../order/order-frame';
import { useJustShown } from '../use-just-shown';
import { CHANGE_KINDS, explained, NO_EXPLANATION, type Explanation } from './explanation';
import { ReviewLines } from './review-lines';
import { StepHeading } from './step-heading';

interface Props {
  sheet: EntrySheet;
  changes: Change[];
  /** Someone has changed the order or its draft since the review began. */
  outdated: boolean;
  explanation: Explanation;
  /** Given what to start the next review with. */
  onLeave: (explanation: Explanation) => void;
}

export function ReviewStep({ sheet, changes, outdated, explanation, onLeave }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const { table } = useDeskWidth();
  const justShown = useJustShown();
  const { order, rows, version: expectedVersion } = sheet;
  const revised = changes.filter(({ row }) => row.current);
  const asksKind = revised.some(({ outcome }) => outcome.kind !== 'withdrawn');
  const form = useAppForm({
    defaultValues: asksKind ? explanation : { ...explanation, kind: 'withdrawal' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: revised.length > 0 ? explained : undefined },
    onSubmit({ value }): void {
      if (justShown || outdated || publish.isPending) return;
      publish.mutate(value, { onSuccess: finish });
    },
  });
  const kind = useStore(form.store, ({ values }) =>
    CHANGE_KINDS.find((each) => each === values.kind),
  );
  const planned: Change[] = kind === 'withdrawal' ? changes.map(asWithdrawal) : changes;
  const publish = useDeskChange(({ reason }: Explanation): Promise<unknown> => {
    const body = {
      results: planned.map(toResultEntry),
      expectedVersion,
      ...(revised.length > 0 && { reason }),
    };
    return api.call(publishResults, { params: { id: order.id }, body });
  });

  function finish(): void {
    toast(t('review.done'));
    onLeave(NO_EXPLANATION);
  }
  function goBack(): void {
    if (!publish.isPending) onLeave({ ...form.state.values, ...(!asksKind && { kind: '' }) });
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
        {revised.length > 0 && (
          <Card gap="md">
            <Text strong>{t(asksKind ? 'review.which' : 'review.withdrawing')}</Text>
            {asksKind && (
              <form.AppField name="kind">
                {(field) => (
                  <field.Choice
                    hideLabel
                    label={t('review.which')}
                    options={CHANGE_KINDS.map((value) => ({
                      value,
                      label: t(`review.${value}.label`),
                    }))}
                  />
                )}
              </form.AppField>
            )}
            {kind && (
              <Text variant="secondary" color="muted">
                {t(`review.${kind}.effect`)}
              </Text>
            )}
            <form.AppField name="reason">
              {(field) => (
                <field.Text
                  autoComplete="off"
                  label={t('reason.label')}
                  hint={kind && t(kind === 'correction' ? 'reason.shown' : 'reason.hidden')}
                />
              )}
            </form.AppField>
          </Card>
        )}
        <ReviewLines order={order} changes={planned} />
      </OrderFrame>
    </form.AppForm>
  );
}
