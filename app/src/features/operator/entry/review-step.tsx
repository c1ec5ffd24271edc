import { publishResults, type EntrySheet } from '@lab/core/api/results-entry';
import {
  asWithdrawal,
  isAwaited,
  revisionOf,
  toResultEntry,
  type Change,
} from '@lab/core/rules/draft-entry';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../i18n/use-error-text';
import { useFormat } from '../../../i18n/use-format';
import { useApi } from '../../../infra/services';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useAppForm } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { toast } from '../../../ui/toast';
import { useRoom } from '../../../ui/use-room';
import { useDeskChange } from '../desk-queries';
import { useDeskWidth } from '../desk-width';
import { EXPLANATION_FIELDS, ExplanationCard } from '../explanation-card';
import { KeyHint } from '../key-hint';
import { useShortcuts } from '../keyboard';
import { ActionBar } from '../order/action-bar';
import { OrderFrame } from '../order/order-frame';
import { explaining, NO_REASONS, revisionsIn, unanswered } from '../revisions';
import { useJustShown } from '../use-just-shown';
import { useStepBack } from '../use-step-back';
import type { DraftStore } from './draft-store';
import { FooterWarning } from './footer-warning';
import { ReviewLines } from './review-lines';
import { StepHeading } from './step-heading';

interface Props {
  sheet: EntrySheet;
  changes: Change[];
  /** The order, its ranges or its draft have changed since the review began. */
  outdated: boolean;
  store: DraftStore;
  onLeave: () => void;
}

export function ReviewStep({ sheet, changes, outdated, store, onLeave }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const { table } = useDeskWidth();
  const { tight } = useRoom();
  const errorText = useErrorText();
  const justShown = useJustShown();
  const format = useFormat();
  const { order, rows, fingerprint: expectedSheet } = sheet;
  const revised = changes.map((change) => ({
    name: format.name(change.row),
    published: format.decimal(change.row.current?.display ?? ''),
    revision: revisionOf(change),
  }));
  const form = useAppForm({
    defaultValues: unanswered(revised, store.reasons()),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: explaining(revised) },
    listeners: { onChange: ({ formApi }) => store.setReasons(formApi.state.values.reasons) },
    onSubmit(): void {
      if (justShown || outdated || publish.isPending) return;
      publish.mutate(undefined, { onSuccess: finish });
    },
  });
  const explanation = useStore(form.store, ({ values }) => values);
  const isExplained = useStore(form.store, ({ isValid }) => isValid);
  const revisions = revisionsIn(revised, explanation);
  const planned = changes.map((change, place) =>
    revisions[place] === 'withdrawal' ? asWithdrawal(change) : change,
  );
  const leavesValues = changes.some(
    ({ outcome }, place) => outcome.kind !== planned[place]?.outcome.kind,
  );
  const publish = useDeskChange((): Promise<unknown> => {
    const results = planned.map((change, place) => {
      const revision = revisions[place];
      return { ...toResultEntry(change), reason: revision && explanation.reasons[revision] };
    });
    return api.call(publishResults, { params: { id: order.id }, body: { results, expectedSheet } });
  });

  function finish(): void {
    const done = revisions.every((each) => each === 'withdrawal') ? 'withdrawn' : 'done';
    toast(t(`review.${leavesValues ? 'publishNext' : done}`));
    store.setReasons(NO_REASONS);
    onLeave();
  }
  function goBack(): void {
    if (!publish.isPending) onLeave();
  }
  useShortcuts({ Escape: goBack, 'Ctrl+Enter': () => form.handleSubmit() });
  useStepBack(goBack);

  const isStale = outdated && !publish.isPending && !publish.isSuccess;
  const changed = new Set(changes.map(({ row }) => row));
  const awaited = rows.filter((row) => isAwaited(row) && !changed.has(row)).length;
  const keys = table && (
    <Row wrap gap="xl">
      <KeyHint keys={['Esc']} label={t('keys.back')} />
      <KeyHint keys={['Ctrl + Enter']} label={t('keys.publish')} />
    </Row>
  );
  const failure =
    (isStale && t('errors.report_changed')) ||
    (!isExplained && t('errors.reason_required')) ||
    (publish.error && errorText(publish.error));
  const footer = (
    <ActionBar note={failure ? <FooterWarning role="alert" message={failure} /> : keys}>
      <Row wrap gap="md">
        {(isStale || !tight) && (
          <Button grow variant="outline" label={t('review.back')} onPress={goBack} />
        )}
        {!isStale && (
          <form.Submit
            grow
            icon={Send}
            label={t('review.publish')}
            disabled={justShown}
            loading={publish.isPending}
          />
        )}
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
          <ExplanationCard form={form} fields={EXPLANATION_FIELDS} revised={revised} />
        )}
        {leavesValues && (
          <Banner tone="accent" icon={Hourglass} message={t('review.leavesValues')} />
        )}
        <ReviewLines order={order} changes={planned} />
      </OrderFrame>
    </form.AppForm>
  );
}
