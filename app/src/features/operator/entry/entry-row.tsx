import type { DraftEntry, SheetRow } from '@lab/core/api/results-entry';
import {
  completedAnswer,
  outcomeOf,
  rangeOf,
  takesText,
  typedValue,
} from '@lab/core/rules/draft-entry';
import { splitScan } from '@lab/core/rules/order-number';
import { displayOf, parseValue } from '@lab/core/rules/value';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidationText } from '../../../i18n/use-error-text';
import { useFormat } from '../../../i18n/use-format';
import { FieldError } from '../../../ui/field';
import { IconButton } from '../../../ui/icon-button';
import { useSettled } from '../../../ui/use-settled';
import { enterField } from '../keyboard';
import type { DraftStore } from './draft-store';
import { RowDetailsSheet } from './row-details-sheet';
import { ConflictQuestion, DoubtQuestion } from './row-question';
import { useValueWords } from './row-words';
import { Aside, FlagCell, NameCell, PreviousCell, RangeCell, Remark } from './sheet-cells';
import { SheetLine } from './sheet-layout';
import type { Fields } from './use-entry-keys';
import { ValueField } from './value-field';

/** The "1" of "140" is implausible and "5," is no number, so complaints wait for a pause. */
export const TYPING_PAUSE_MS = 700;

interface Props {
  row: SheetRow;
  entry: DraftEntry | undefined;
  contested: boolean;
  theirs: DraftEntry | undefined;
  timezone: string;
  table: boolean;
  store: DraftStore;
  fields: Fields;
}

// Memoised, so that a keystroke draws one row of a long sheet.
export const EntryRow = memo(function EntryRow(props: Props): ReactNode {
  const { row, entry, contested, timezone, table, store, fields } = props;
  const { t } = useTranslation('operator');
  const format = useFormat();
  const words = useValueWords(row);
  const translate = useValidationText();
  const [showsDetails, setShowsDetails] = useState(false);
  // The doubted value that is being typed again. The same value twice stands confirmed.
  const [doubted, setDoubted] = useState<string>();
  const atFocus = useRef(entry);
  const paused = useSettled(entry, TYPING_PAUSE_MS) === entry;
  const { key } = row;
  const outcome = outcomeOf(row, entry);
  const doubtful = paused && !contested && outcome.kind === 'value' && outcome;
  const problem = paused && outcome.kind === 'refused' && translate(outcome.message);
  const answer = completedAnswer(row, entry?.textValue);
  const focus = (): void => enterField(fields.inputs.get(key));

  function type(text: string): void {
    if (!text && !row.current) return store.setReading(key, {});
    const value = parseValue(text);
    const confirmed = (value.kind === 'number' && displayOf(value) === doubted) || undefined;
    store.setReading(key, { ...typedValue(row, text, entry), confirmed });
  }

  function submit(): void {
    const scan = splitScan(entry?.textValue ?? entry?.value ?? '');
    if (!scan) return fields.submit(key);
    if (scan.before) type(scan.before);
    else store.setReading(key, atFocus.current ?? {});
    fields.scan(scan.number);
  }

  return (
    <SheetLine
      table={table}
      alert={contested || (doubtful && !!doubtful.doubt)}
      name={<NameCell row={row} outcome={outcome} />}
      value={
        <ValueField
          ref={(input) => void fields.inputs.set(key, input)}
          row={row}
          text={
            entry?.notPerformed
              ? ''
              : (entry?.textValue ?? entry?.value ?? words(row.current?.display ?? ''))
          }
          wordy={takesText(row, entry)}
          invalid={!!problem}
          onChange={type}
          onFocus={() => (atFocus.current = entry)}
          onSubmit={submit}
        />
      }
      flag={<FlagCell row={row} outcome={outcome} />}
      range={<RangeCell row={row} outcome={outcome} range={rangeOf(row, entry)} />}
      previous={<PreviousCell row={row} timezone={timezone} table={table} />}
      more={
        <IconButton
          icon={Ellipsis}
          label={t('details.open', { name: format.name(row) })}
          onPress={() => setShowsDetails(true)}
        />
      }
    >
      {!!problem && <FieldError message={problem} />}
      {!!answer && <Aside>{t('entry.completes', { answer: words(answer) })}</Aside>}
      <Remark outcome={outcome} />
      {doubtful && doubtful.doubt && (
        <DoubtQuestion
          row={row}
          value={doubtful.value}
          doubt={doubtful.doubt}
          onRetype={() => {
            setDoubted(displayOf(doubtful.value));
            type('');
            focus();
          }}
          onConfirm={() => {
            store.amend(key, { confirmed: true });
            if (table) focus();
          }}
        />
      )}
      {contested && (
        <ConflictQuestion
          row={row}
          mine={entry}
          theirs={props.theirs}
          onSettle={(keep) => store.settle(key, keep)}
        />
      )}
      {showsDetails && (
        <RowDetailsSheet {...{ row, entry, store }} onClose={() => setShowsDetails(false)} />
      )}
    </SheetLine>
  );
});
