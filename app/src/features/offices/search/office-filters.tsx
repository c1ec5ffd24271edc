import type { OfficeSearch } from '@lab/core/rules/find-offices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chip';
import { space } from '../../../ui/theme';

const NAMES = ['openNow', 'homeService', 'doctors'] as const;

export type Filters = Pick<OfficeSearch, (typeof NAMES)[number]>;

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function OfficeFilters({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation('offices');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {NAMES.map((name) => (
        <Chip
          key={name}
          grow
          role="checkbox"
          label={t(`filters.${name}`)}
          selected={filters[name] === true}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
