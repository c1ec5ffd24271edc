import type { City } from '@lab/core/api/cities';
import { changeToHomeVisit, type HomeVisit } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../infra/services';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { cart, rememberAddress } from '../cart/cart-state';
import { Fees } from './bill';
import { useOrderChange } from './use-order-change';
import { VISIT_FIELDS, VisitFields } from './visit-fields';
import { visitSchema, visitTomorrow } from './visit-values';

interface Props {
  order: { id: string; collectionFee: string | null };
  city: City;
  onClose: () => void;
}

export function HomeVisitSheet({ order, city, onClose }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const api = useApi();
  const today = dateIn(city.timezone, new Date());
  const change = useOrderChange((body: HomeVisit) =>
    api.call(changeToHomeVisit, { params: { id: order.id }, body }),
  );
  const [defaultValues] = useState(() => visitTomorrow(today, cart.homeAddress));
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: visitSchema(today) },
    listeners: { onChange: ({ formApi }) => rememberAddress(formApi.state.values.homeAddress) },
    onSubmit: ({ value }) => change.mutate(value, { onSuccess: onClose }),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={t('visit.title')}
        action={t('visit.book')}
        saving={change.isPending}
        failure={<ErrorBanner error={change.error} />}
        onClose={onClose}
      >
        <VisitFields form={form} fields={VISIT_FIELDS} city={city} />
        <Fees
          currency={city.currency}
          collectionFee={order.collectionFee}
          homeVisitFee={city.homeVisitFee}
        />
      </form.Sheet>
    </form.AppForm>
  );
}
