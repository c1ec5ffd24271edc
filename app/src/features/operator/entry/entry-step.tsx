import type { EntrySheet } from '@lab/core/api/results-entry';
import { blocksReview, changesIn, isAwaited, outcomeOf } from '@lab/core/rules/draft-entry';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useSettled } from '../../../ui/use-settled';
import { useDeskWidth } from '../desk-width';
import { KeyHint } from '../key-hint';
import { enterField, focusButton } from '../keyboard';
import { ActionBar } from '../order/action-bar';
import { OrderFrame } from '../order/order-frame';
import { DraftNote } from './draft-note';
import type { DraftStore } from './draft-store';
import { EntryRow, TYPING_PAUSE_MS } from './entry-row';
import { PanelHeading, SheetCard } from './sheet-layout';
import { StepHeading } from './step-heading';
import { useEntryKeys } from './use-entry-keys';
import { useShownRows } from './use-shown-rows';

type Props = DraftStore['state'] & {
  sheet: EntrySheet;
  store: DraftStore;
  action: ReactNode;
  banner: ReactNode;
  onReview: () => void;
};

export function EntryStep(props: Props): ReactNode {
  const { sheet, store, draft, saveFailed, action, banner, onReview } = props;
  const { t } = useTranslation(['operator', 'results']);
  const format = useFormat();
  const { wide, table } = useDeskWidth();
  const { order } = sheet;
  const rows = useShownRows(sheet.rows, draft);
  const { timezone } = order;
  const changes = changesIn(rows, draft.entries);
  const contested = rows.find(({ key }) => draft.conflicts.has(key));
  const blocker = contested ?? changes.find(({ outcome }) => blocksReview(outcome))?.row;
  const shownBlocker = useSettled(blocker, TYPING_PAUSE_MS) && blocker;
  const reviewButton = useRef<View>(null);
  const fields = useEntryKeys(rows, store, {
    onFinish: finish,
    // Were the review to open here, a Ctrl+Enter meant to open it would publish.
    onLastField: () => (blocker ? finish() : focusButton(reviewButton.current)),
  });

  function finish(): void {
    if (blocker) enterField(fields.inputs.get(blocker.key));
    else if (changes.length > 0) onReview();
  }

  const filled = rows.filter((row) =>
    ['value', 'not_performed'].includes(outcomeOf(row, draft.entries.get(row.key)).kind),
  ).length;
  const isDone = !rows.some(isAwaited) && changes.length === 0;
  const continuesTest = (place: number): boolean =>
    place > 0 && rows[place]?.testId === rows[place - 1]?.testId;
  const lines = rows.flatMap((row, place) => {
    const { key, testId } = row;
    const line = (
      <EntryRow
        key={key}
        {...{ row, timezone, table, store, fields }}
        entry={draft.entries.get(key)}
        contested={draft.conflicts.has(key)}
        theirs={draft.conflicts.get(key)}
      />
    );
    // A test of one analyte needs a heading only to part it from a panel above.
    const bordersPanel = continuesTest(place + 1) || continuesTest(place - 1);
    if (continuesTest(place) || !bordersPanel) return [line];
    const test = order.lines.find((each) => each.testId === testId);
    const title = test ? format.name(test) : t('results:report.otherValues');
    return [<PanelHeading key={`test ${testId}`} title={title} table={table} />, line];
  });

  const obstacle =
    shownBlocker &&
    t(contested ? 'entry.settleFirst' : 'entry.fixFirst', { name: format.name(shownBlocker) });
  const footer = (
    <ActionBar
      note={<DraftNote {...{ draft, saveFailed, timezone, obstacle, isDone }} onPress={finish} />}
    >
      <Button
        ref={reviewButton}
        label={t(table ? 'entry.review' : 'entry.reviewShort')}
        trailingIcon={ArrowRight}
        disabled={changes.length === 0 || !!shownBlocker}
        onPress={finish}
      />
    </ActionBar>
  );

  return (
    <OrderFrame order={order} action={action} footer={footer}>
      {banner}
      <StepHeading
        step={isDone ? 'done' : 'entry'}
        title={t(isDone ? 'entry.allPublished' : 'entry.title')}
        note={t('entry.filled', { filled, total: rows.length })}
      />
      <SheetCard order={order}>{lines}</SheetCard>
      {wide && (
        <Row wrap gap="xl">
          <KeyHint keys={['Enter']} label={t('keys.next')} />
          <KeyHint keys={['Shift + Enter']} label={t('keys.previous')} />
          <KeyHint keys={['Esc']} label={t('keys.reset')} />
          <KeyHint keys={['Ctrl + Enter']} label={t('keys.review')} />
        </Row>
      )}
    </OrderFrame>
  );
}
