import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNetworkAction } from '../../ui/use-network-action';
import { useRoom } from '../../ui/use-room';
import { OwnCityPicker } from './own-city-picker';
import { useCity } from './use-cities';

/** The user's city in a screen's header. */
export function CityButton(): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const city = useCity();
  const { cramped } = useRoom();
  const [open, setOpen] = useState(false);
  const { blocked, press } = useNetworkAction(() => setOpen(true), true);
  const ink = blocked ? 'muted' : 'accent';
  const name = city && format.name(city);
  return (
    <>
      <Touchable
        aria-label={name && `${t('city.label')}: ${name}`}
        onPress={press}
        style={styles.button}
      >
        {!cramped && <Icon icon={MapPin} color={ink} size={18} />}
        <Text strong color={ink} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name ?? t('city.label')}
        </Text>
        <Icon icon={ChevronDown} color={ink} size={18} />
      </Touchable>
      {open && <OwnCityPicker onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
