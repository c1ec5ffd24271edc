import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { RowsCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useRoom } from '../../ui/use-room';
import { LabNotice } from '../profile/lab-notice';
import { categoriesOf, UNCATEGORISED } from './categories';
import { categoryIcon } from './icons';
import { PromotionCarousel } from './promotion-carousel';
import type { Catalogue } from './use-catalogue';

const Categories = memo(function Categories({ tests }: Pick<Catalogue, 'tests'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { tight } = useRoom();
  return (
    <RowsCard>
      <ListRow
        icon={List}
        title={t('allTests')}
        value={tight ? undefined : t('number', { value: tests.length })}
        onPress={() => router.navigate('/catalogue/all')}
      />
      {categoriesOf(tests).map(({ name, nameEn, count }) => (
        <ListRow
          key={name}
          icon={categoryIcon(name)}
          title={name === UNCATEGORISED ? t('uncategorised') : format.pick(name, nameEn)}
          value={tight ? undefined : t('number', { value: count })}
          onPress={() =>
            router.navigate({ pathname: '/catalogue/category/[name]', params: { name } })
          }
        />
      ))}
    </RowsCard>
  );
});

interface Props {
  catalogue: Catalogue;
  banner: ReactNode;
}

export function CatalogueHome({ catalogue, banner }: Props): ReactNode {
  const { t } = useTranslation('catalogue');

  if (catalogue.tests.length === 0) {
    return <EmptyState icon={TestTubes} title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <>
      {banner}
      <LabNotice />
      <PromotionCarousel catalogue={catalogue} />
      <SectionHeader title={t('categories')} />
      <Categories tests={catalogue.tests} />
    </>
  );
}
