import type { DraftEntry, SheetRow } from '@lab/core/api/results-entry';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { useAppForm } from '../../../ui/form';
import { Column, Row } from '../../../ui/layout';
import { useShortcuts } from '../keyboard';
import type { DraftStore } from './draft-store';
import { amendments, detailsOf, rowDetails } from './row-details';
import { useRangeWords } from './row-words';
import { Aside } from './sheet-cells';
import { NUMBER_INPUT } from './value-field';

interface Props {
  row: SheetRow;
  entry: DraftEntry | undefined;
  store: DraftStore;
  onClose: () => void;
}

export function RowDetailsSheet({ row, entry, store, onClose }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const rangeWords = useRangeWords();
  const [opened] = useState(() => detailsOf(row, entry));
  const form = useAppForm({
    defaultValues: opened,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: rowDetails },
    onSubmit({ value }) {
      store.amend(row.key, amendments(opened, value));
      onClose();
    },
  });
  const kind = useStore(form.store, ({ values }) => values.kind);
  const submit = (): void => void form.handleSubmit();
  useShortcuts({ 'Ctrl+Enter': submit }, 'sheet');

  function withdraw(): void {
    store.setReading(row.key, { value: '' });
    onClose();
  }

  const kinds = rowDetails.shape.kind.options.map((value) => ({
    value,
    label: t(`details.kinds.${value}`),
  }));
  const conditions = [
    { value: '', label: t('details.noCondition') },
    ...row.conditionalRanges.map((range) => ({
      value: range.condition ?? '',
      label: rangeWords(range),
    })),
  ];
  const rangeFields = (
    <>
      {conditions.length > 1 && (
        <form.AppField name="acceptCondition">
          {(field) => <field.Choice label={t('details.condition')} options={conditions} />}
        </form.AppField>
      )}
      <Row gap="md" align="flex-start">
        {(['rangeLow', 'rangeHigh'] as const).map((end) => (
          <Column key={end} grow>
            <form.AppField name={end}>
              {(field) => (
                <field.Text
                  {...NUMBER_INPUT}
                  label={t(`details.${end}`)}
                  onSubmitEditing={submit}
                />
              )}
            </form.AppField>
          </Column>
        ))}
      </Row>
      <Aside>
        {row.range
          ? t('details.replaces', { range: rangeWords(row.range) })
          : t('details.rangeHint')}
      </Aside>
    </>
  );

  return (
    <form.AppForm>
      <form.Sheet title={format.name(row)} local saving={false} failure={null} onClose={onClose}>
        <form.AppField name="kind">
          {(field) => <field.Choice hideLabel label={t('details.kind')} options={kinds} />}
        </form.AppField>
        {kind === 'number' && rangeFields}
        {kind === 'text' && (
          <form.AppField name="text">
            {(field) => <field.Text multiline label={t('details.text')} />}
          </form.AppField>
        )}
        {kind === 'notPerformed' && (
          <form.AppField name="notPerformed">
            {(field) => (
              <field.Text
                autoComplete="off"
                label={t('reason.label')}
                hint={t('reason.shown')}
                onSubmitEditing={submit}
              />
            )}
          </form.AppField>
        )}
        {kind !== 'notPerformed' && (
          <form.AppField name="comment">
            {(field) => (
              <field.Text multiline label={t('details.comment')} hint={t('reason.shown')} />
            )}
          </form.AppField>
        )}
        {row.current && (
          <Button variant="danger" label={t('details.withdraw')} onPress={withdraw} />
        )}
      </form.Sheet>
    </form.AppForm>
  );
}
