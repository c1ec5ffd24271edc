import type { City } from '@lab/core/api/cities';
import { homeVisit, type HomeVisit } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import { isVisitDate } from '@lab/core/rules/home-visits';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { withFieldGroup } from '../../ui/form';
import { VisitDateField } from './visit-date-field';
import { VisitTimeField } from './visit-time-field';

export const VISIT_FIELDS = homeVisit.keyof().enum;

export const VisitFields = withFieldGroup<HomeVisit, unknown, { city: City }>({
  render: function Render({ group, city }) {
    const { t } = useTranslation('orders');
    const format = useFormat();
    const today = dateIn(city.timezone, new Date());
    return (
      <>
        <group.AppField name="homeAddress">
          {(field) => (
            <field.Text
              label={t('visit.address', { city: format.name(city) })}
              placeholder={t('visit.addressExample')}
              icon={MapPin}
              autoComplete="street-address"
              returnKeyType="done"
            />
          )}
        </group.AppField>
        <group.AppField
          name="slotDate"
          listeners={{ onChange: () => group.setFieldValue('slotWindow', '') }}
        >
          {() => <VisitDateField today={today} />}
        </group.AppField>
        <group.Subscribe selector={({ values }) => values.slotDate}>
          {(date) => (
            <group.AppField name="slotWindow">
              {() => isVisitDate(date, today) && <VisitTimeField cityId={city.id} date={date} />}
            </group.AppField>
          )}
        </group.Subscribe>
      </>
    );
  },
});
