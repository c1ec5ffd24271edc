import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useBoundField } from '../../ui/form';
import { PickerField } from '../../ui/picker-field';
import { CityPicker } from './city-picker';
import { useCity } from './use-cities';

/** A form's field that holds a city's id. */
export function CityField(): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { value, onChange, error } = useBoundField<string>();
  const city = useCity(value);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('city.label')}
        icon={MapPin}
        text={city && format.name(city)}
        hint={t('city.hint')}
        error={error && t('city.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CityPicker
          selectedId={value}
          onChoose={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
