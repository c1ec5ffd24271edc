import type { SheetRow } from '@lab/core/api/results-entry';
import { completedAnswer, outcomeOf } from '@lab/core/rules/draft-entry';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { dropFocus, enterField, useShortcuts } from '../keyboard';
import { useOpenMatch } from '../queue/use-open-match';
import type { DraftStore } from './draft-store';

/** The sheet's value fields, by row key. It never changes, so it redraws no row. */
export interface Fields {
  inputs: Map<string, TextInput | null>;
  submit: (key: string) => void;
  scan: (orderNumber: string) => void;
}

interface Exits {
  onLastField: () => void;
  onFinish: () => void;
}

/** Moves through the fields by keyboard. */
export function useEntryKeys(
  rows: readonly SheetRow[],
  store: DraftStore,
  { onLastField, onFinish }: Exits,
): Fields {
  const scan = useOpenMatch();
  const [inputs] = useState<Fields['inputs']>(() => new Map());
  const entryOf = ({ key }: SheetRow) => store.state.draft.entries.get(key);
  const enter = (row: SheetRow | undefined): void => enterField(row && inputs.get(row.key));

  function complete(row: SheetRow): void {
    const textValue = completedAnswer(row, entryOf(row)?.textValue);
    if (textValue) store.setReading(row.key, { textValue });
  }

  function submit(key: string): void {
    const [row, next] = rows.slice(rows.findIndex((each) => each.key === key));
    if (row) complete(row);
    if (next) enter(next);
    else onLastField();
  }

  const inField = (act: (row: SheetRow, place: number) => void) => (): boolean => {
    const place = rows.findIndex(({ key }) => inputs.get(key)?.isFocused());
    if (rows[place]) act(rows[place], place);
    return place >= 0;
  };
  const move = (by: number) =>
    inField((row, place) => {
      complete(row);
      enter(rows[place + by]);
    });

  useShortcuts({
    Enter: (focus) =>
      focus === 'nothing' &&
      enter(rows.find((row) => outcomeOf(row, entryOf(row)).kind === 'empty') ?? rows[0]),
    'Shift+Enter': move(-1),
    ArrowUp: move(-1),
    ArrowDown: move(1),
    // A second Esc leaves the field, and gives the arrows back to the queue.
    Escape: inField((row) => {
      const { value, textValue, notPerformed } = entryOf(row) ?? {};
      if ((value ?? textValue ?? notPerformed) === undefined) dropFocus();
      else store.setReading(row.key, {});
    }),
    'Ctrl+Enter'() {
      inField(complete)();
      onFinish();
    },
  });

  const latest = useRef({ submit, scan });
  useLayoutEffect(() => {
    latest.current = { submit, scan };
  });
  const [fields] = useState<Fields>(() => ({
    inputs,
    submit: (key) => latest.current.submit(key),
    scan: (number) => latest.current.scan(number),
  }));
  return fields;
}
