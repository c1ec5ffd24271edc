import type { WaitingItem } from '@lab/core/api/lab-feed';
import { parseValue } from '@lab/core/rules/value';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const SHOWN_AT_FIRST = 4;

function ValueRow({ row }: { row: WaitingItem['rows'][number] }): ReactNode {
  const { t } = useTranslation('labFeed');
  const format = useFormat();
  const reading = (display: string, unit: string): string =>
    `${parseValue(display).kind === 'number' ? format.decimal(display) : display} ${unit}`.trim();
  const { display, intent, published } = row;
  const lacksValue = !display && ['final', 'correction'].includes(intent);
  return (
    <Column gap="xs">
      <Divider />
      <Row wrap justify="space-between">
        <Text>{row.name}</Text>
        {!!display && (
          <Text strong color={row.critical ? 'high' : 'text'}>
            {reading(display, row.unit)}
          </Text>
        )}
        {lacksValue && <Text color="muted">{t(row.attachment ? 'attachment' : 'noValue')}</Text>}
      </Row>
      {intent !== 'final' && <Badge tone="neutral" label={t(`intents.${intent}`)} />}
      {published && (
        <Text variant="secondary" color="notice">
          {t('patientSees', { value: reading(published.display, published.unit) })}
        </Text>
      )}
    </Column>
  );
}

export function WaitingValues({ item: { tests, rows } }: { item: WaitingItem }): ReactNode {
  const { t } = useTranslation('labFeed');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {tests.join(' · ')}
      </Text>
      {rows.slice(0, shown).map((row, index) => (
        <ValueRow key={index} row={row} />
      ))}
      {rows.length > shown && (
        <Button
          compact
          variant="text"
          label={t('showAll', { total: rows.length })}
          onPress={() => setShown(rows.length)}
        />
      )}
    </Column>
  );
}
