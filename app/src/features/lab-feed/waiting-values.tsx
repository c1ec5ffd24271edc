import { getAttachment, type WaitingItem } from '@lab/core/api/lab-feed';
import { rangeText } from '@lab/core/rules/range-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SaveFileButton } from '../operator/save-file-button';

const SHOWN_AT_FIRST = 4;

function ValueRow({
  item,
  row,
}: {
  item: WaitingItem;
  row: WaitingItem['rows'][number];
}): ReactNode {
  const { t } = useTranslation(['labFeed', 'results']);
  const format = useFormat();
  const reading = (display: string, unit: string): string =>
    `${format.decimal(display)} ${unit}`.trim();
  const { display, intent, published, superseded, attachment } = row;
  const lacksValue = !display && !attachment && ['final', 'correction'].includes(intent);
  const params = { id: item.id, position: String(row.position) };
  const details = [
    row.range && t('results:range.plain', { range: row.range }),
    row.comment && t('results:report.comment', { comment: row.comment }),
  ].filter(Boolean);
  const seen = published && [
    reading(published.display, published.unit),
    published.range &&
      t('results:range.plain', { range: rangeText(format.locale, published.range) }),
  ];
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
        {lacksValue && <Text color="muted">{t('noValue')}</Text>}
        {attachment && !superseded && (
          <SaveFileButton
            compact
            label={t('saveFile')}
            download={(api) => api.download(getAttachment, { params })}
          />
        )}
      </Row>
      {details.length > 0 && (
        <Text variant="secondary" color="muted">
          {details.join('\n')}
        </Text>
      )}
      {row.critical && (
        <Badge tone="high" icon={TriangleAlert} label={t('results:marks.critical')} />
      )}
      {intent !== 'final' && <Badge tone="neutral" label={t(`intents.${intent}`)} />}
      {superseded && <Badge tone="notice" label={t('superseded')} />}
      {row.older && <Badge tone="notice" label={t('older')} />}
      {seen && (
        <Text variant="secondary" color="notice">
          {t('patientSees', { value: seen.filter(Boolean).join('\n') })}
        </Text>
      )}
      {!seen && item.reason === 'conflict' && (
        <Text variant="secondary" color="notice">
          {t('patientSeesNone')}
        </Text>
      )}
    </Column>
  );
}

export function WaitingValues({ item, whole }: { item: WaitingItem; whole?: boolean }): ReactNode {
  const { t } = useTranslation('labFeed');
  const { tests, rows } = item;
  const [showsAll, setShowsAll] = useState(whole);
  const shown = rows.map(({ critical }, place) => showsAll || critical || place < SHOWN_AT_FIRST);
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {tests.join(' · ')}
      </Text>
      {rows.map((row, place) => shown[place] && <ValueRow key={place} item={item} row={row} />)}
      {shown.includes(false) && (
        <Button
          compact
          variant="text"
          label={t('showAll', { total: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}
