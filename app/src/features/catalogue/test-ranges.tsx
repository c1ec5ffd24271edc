import type { CatalogueAnalyte } from '@lab/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Accordion } from '../../ui/accordion';
import { Card, RowsCard } from '../../ui/card';
import { SectionHeader } from '../../ui/section-header';
import { PersonChips } from '../people/person-chips';
import { usePeople } from '../people/use-people';
import { hasBounds, RangeTable, type Reader } from './range-table';

interface Props {
  analytes: CatalogueAnalyte[];
  reader: Reader;
}

/** One table for a single analyte; for a panel, its analytes, each unfolding to its own. */
export function TestRanges({ analytes, reader }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const hasFamily = usePeople('order').length > 1;
  const hasRanges = analytes.some(({ ranges }) => ranges.some(hasBounds));
  const [first] = analytes;
  if (!first) return null;
  return (
    <>
      {hasFamily && hasRanges && <PersonChips purpose="order" />}
      {analytes.length === 1 ? (
        <Card>
          <RangeTable standsAlone analyte={first} reader={reader} />
        </Card>
      ) : (
        <>
          <SectionHeader small title={t('ranges.panel', { count: analytes.length })} />
          <RowsCard>
            {analytes.map((analyte) => (
              <Accordion key={analyte.id} title={format.name(analyte)}>
                <RangeTable analyte={analyte} reader={reader} />
              </Accordion>
            ))}
          </RowsCard>
        </>
      )}
    </>
  );
}
