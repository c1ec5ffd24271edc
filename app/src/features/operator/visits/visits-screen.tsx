import { calendarDate } from '@lab/core/api/fields';
import { listHomeVisits } from '@lab/core/api/orders';
import { addDays } from '@lab/core/rules/calendar';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useFormat } from '../../../i18n/use-format';
import { useApi } from '../../../infra/services';
import { Chip } from '../../../ui/chip';
import { DateInput } from '../../../ui/date-input';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { useRoom } from '../../../ui/use-room';
import { deskFilters } from '../desk-filters';
import { useDeskPages } from '../desk-queries';
import { OfficeFilter } from '../office-filter';
import { OrderPagesList } from '../order-pages-list';
import { useDeskToday } from '../use-desk-today';
import { VisitCard } from './visit-card';

export function VisitsScreen(): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const format = useFormat();
  const { tight } = useRoom();
  const today = useDeskToday();
  const [date = today, setDate] = useState<string>();
  const { officeId } = useSnapshot(deskFilters);
  const visits = useDeskPages(['visits', date, officeId], (cursor) =>
    api.call(listHomeVisits, { query: { date, officeId, cursor } }),
  );
  const day = (label: string, value: string): ReactNode => (
    <Chip grow label={label} selected={date === value} onPress={() => setDate(value)} />
  );

  return (
    <Screen
      title={t(tight ? 'sections.visits' : 'visits.title')}
      subtitle={`${format.date(date, 'weekdayLong')}, ${format.date(date)}`}
      scroll={false}
      pinned={
        <Row wrap>
          {day(t('visits.today'), today)}
          {day(t('visits.tomorrow'), addDays(today, 1))}
          <DateInput
            iconOnly
            label={t('visits.otherDay')}
            value={date}
            onChange={(chosen) => setDate(calendarDate.safeParse(chosen).data)}
          />
          <OfficeFilter />
        </Row>
      }
    >
      <OrderPagesList
        spaced
        pages={visits}
        header={<OfflineBanner query={visits} />}
        ListEmptyComponent={
          <EmptyState
            icon={House}
            title={t('visits.empty')}
            action={{ label: t('visits.nextDay'), onPress: () => setDate(addDays(date, 1)) }}
          />
        }
        renderItem={({ item, index }) => (
          <Column gap="sm">
            {item.slotWindow !== visits.data?.[index - 1]?.slotWindow && (
              <SectionHeader title={format.slot(item.slotWindow ?? '')} />
            )}
            <VisitCard order={item} />
          </Column>
        )}
      />
    </Screen>
  );
}
