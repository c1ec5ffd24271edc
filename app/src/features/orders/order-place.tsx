import type { Order } from '@lab/core/api/orders';
import { canBecomeHomeVisit } from '@lab/core/rules/home-visits';
import { openingStatusAt } from '@lab/core/rules/opening-hours';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import { useRouter } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useCity } from '../cities/use-cities';
import { useStatusWords } from '../offices/opening-status';
import { useMinute } from '../offices/use-minute';
import { useOffice } from '../offices/use-offices';
import { HomeVisitSheet } from './home-visit-sheet';

/** Where and when the sample is taken. */
export function OrderPlace({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const router = useRouter();
  const { office, officeId, slotDate, slotWindow } = order;
  // An old order's office may have closed, and then has no page.
  const listed = useOffice(officeId);
  const statusWords = useStatusWords();
  const statusOf = openingStatusAt(useMinute());
  const hours =
    listed && BEFORE_SAMPLE.includes(order.status) && statusWords(statusOf(listed)).join('');
  const city = useCity(order.cityId);
  const [booking, setBooking] = useState(false);
  return (
    <>
      <RowsCard>
        {slotDate && slotWindow ? (
          <ListRow
            icon={House}
            title={`${format.date(slotDate, 'weekday')}, ${format.visit(slotDate, slotWindow)}`}
            subtitle={order.homeAddress}
          />
        ) : (
          <ListRow
            icon={MapPin}
            title={format.address(office)}
            subtitle={[format.name(office), hours].filter(Boolean).join('\n')}
            onPress={listed ? () => router.push(`/offices/${officeId}`) : undefined}
          />
        )}
        {city && canBecomeHomeVisit(order) && (
          <ListRow
            icon={House}
            title={t('visit.change')}
            needsNetwork
            onPress={() => setBooking(true)}
          />
        )}
      </RowsCard>
      {booking && city && (
        <HomeVisitSheet order={order} city={city} onClose={() => setBooking(false)} />
      )}
    </>
  );
}
