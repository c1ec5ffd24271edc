import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useBoundField } from '../../ui/form';
import { PickerField } from '../../ui/picker-field';
import { OfficePicker } from '../offices/office-picker';
import { useOffice } from '../offices/use-offices';

export function OfficeField(): ReactNode {
  const { t } = useTranslation('cart');
  const format = useFormat();
  const { value, onChange, error } = useBoundField<string>();
  const office = useOffice(value);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label={t(office ? 'office' : 'chooseOffice')}
        hideLabel
        icon={MapPin}
        text={office && format.address(office)}
        placeholder={t('chooseOffice')}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OfficePicker
          selectedId={value}
          onChoose={({ id }) => onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
