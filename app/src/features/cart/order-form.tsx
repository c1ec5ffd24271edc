import type { City } from '@lab/core/api/cities';
import type { Office } from '@lab/core/api/offices';
import { dateIn } from '@lab/core/rules/calendar';
import { isVisitDate } from '@lab/core/rules/home-visits';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { ErrorBanner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { useAppForm } from '../../ui/form';
import { Column } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useCity } from '../cities/use-cities';
import { Bill } from '../orders/bill';
import { ExpectedDate } from '../orders/expected-date';
import { NoteRow } from '../orders/note-row';
import { Preparation } from '../orders/preparation';
import { VISIT_FIELDS, VisitFields } from '../orders/visit-fields';
import { PersonChips } from '../people/person-chips';
import { useChosenPerson } from '../people/use-people';
import { CartLines } from './cart-lines';
import { rememberAddress, rememberPlace } from './cart-state';
import { EmptyCartButton } from './empty-cart-button';
import { OfficeField } from './office-field';
import { orderFormSchema, startingValues, type OrderFormValues } from './order-form-values';
import { usePlaceOrder } from './use-place-order';
import { usePricedCart } from './use-priced-cart';
import { useRoomForBill } from './use-room-for-bill';

export function OrderForm({ offices, homeCity }: { offices: Office[]; homeCity: City }): ReactNode {
  const { t } = useTranslation(['cart', 'orders']);
  const format = useFormat();
  const me = useMe();
  const person = useChosenPerson('order');
  const { place, error } = usePlaceOrder();
  const billPinned = useRoomForBill();
  const scroll = useRef<ScrollView>(null);
  const [fieldsTop, setFieldsTop] = useState(0);
  const today = dateIn(homeCity.timezone, new Date());
  const [defaultValues] = useState(() => startingValues(me, offices, today));
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: orderFormSchema(offices, today) },
    listeners: {
      onChange({ formApi }) {
        const { homeAddress, ...chosen } = formApi.state.values;
        rememberAddress(homeAddress);
        rememberPlace(me, chosen);
      },
    },
    onSubmit: ({ value }): Promise<void> => submit(value),
    onSubmitInvalid: () => scroll.current?.scrollTo({ y: fieldsTop }),
  });
  const { mode, officeId, slotDate, slotWindow } = useStore(form.store, ({ values }) => values);
  const atHome = mode === 'home';
  const visitDate = atHome && isVisitDate(slotDate, today) ? slotDate : null;
  const office = atHome ? undefined : offices.find(({ id }) => id === officeId);
  const city = useCity(office?.cityId) ?? homeCity;
  const catalogue = useCatalogue(city.id);
  const priced = usePricedCart(catalogue.data);
  const allOnSale = priced?.lines.every(({ sold }) => sold);

  async function submit({ mode, officeId, ...visit }: OrderFormValues): Promise<void> {
    if (!priced) return;
    await place({
      ...(mode === 'office' ? { mode, officeId } : { mode, cityId: city.id, ...visit }),
      testIds: priced.lines.map(({ item }) => item.testId),
      dependantId: person.dependantId,
      expectedTotal: priced.total,
    });
  }

  const bill = priced && (
    <Bill
      lines={priced.sold}
      currency={city.currency}
      collectionFee={city.collectionFee}
      homeVisitFee={atHome ? city.homeVisitFee : null}
    />
  );
  const footer = (
    <form.AppForm>
      {billPinned && bill}
      {/* A repeated order brings its time, whose field may be out of sight. */}
      {!!visitDate && !!slotWindow && (
        <Text variant="secondary" strong maxFontSizeMultiplier={1.3}>
          {t('orders:mode.home')} · {format.visit(visitDate, slotWindow)}
        </Text>
      )}
      {allOnSale === false ? (
        <FieldError message={t('removeUnavailable')} />
      ) : (
        <ErrorBanner error={error} />
      )}
      <form.Submit
        disabled={!allOnSale}
        label={
          billPinned || !priced
            ? t('place')
            : t('placeFor', { total: format.money(priced.total, city.currency) })
        }
      />
    </form.AppForm>
  );
  const modes = [
    { value: 'office', label: t('orders:mode.office'), icon: Building },
    { value: 'home', label: t('orders:mode.home'), icon: House },
  ] as const;
  return (
    <Screen
      title={t('title')}
      subtitle={person.name}
      back="/catalogue"
      action={<EmptyCartButton />}
      scrollRef={scroll}
      footer={footer}
    >
      <Column gap="md" onLayout={({ nativeEvent }) => setFieldsTop(nativeEvent.layout.height)}>
        <OfflineBanner query={catalogue} />
        <PersonChips purpose="order" />
        <QueryState query={{ ...catalogue, data: priced }}>
          {(lines) => <CartLines priced={lines} city={city} />}
        </QueryState>
      </Column>
      <form.AppField name="mode">
        {(field) => (
          <Segmented
            label={t('where')}
            options={modes}
            value={mode}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      {atHome ? (
        <VisitFields form={form} fields={VISIT_FIELDS} city={city} />
      ) : (
        <form.AppField name="officeId">{() => <OfficeField />}</form.AppField>
      )}
      {!!priced?.sold.length && (
        <>
          <Preparation tests={priced.sold} veiled={!!priced.reveal} />
          <Card gap="md">
            <ExpectedDate tests={priced.sold} today={today} visitDate={visitDate} office={office} />
            <NoteRow icon={Wallet} title={t(`orders:bill.${mode}`)} />
          </Card>
          {!billPinned && <Card>{bill}</Card>}
        </>
      )}
    </Screen>
  );
}
