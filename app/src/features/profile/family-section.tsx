import type { Dependant } from '@lab/core/api/account';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useToday } from '../cities/use-cities';
import { DependantSheet } from '../people/dependant-sheet';
import { personIcon } from '../people/person-icon';

export function FamilySection(): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const today = useToday();
  const family = useMe().dependants.filter(({ removed }) => !removed);
  const [sheet, setSheet] = useState<{ dependant?: Dependant }>();
  return (
    <>
      <SectionHeader small title={t('people.family')} />
      <RowsCard>
        {family.map((dependant) => (
          <ListRow
            key={dependant.id}
            icon={personIcon(dependant.birthDate, today)}
            title={dependant.name}
            subtitle={format.age(dependant.birthDate, today)}
            onPress={() => setSheet({ dependant })}
          />
        ))}
        <ListRow
          icon={UserRoundPlus}
          title={t('people.add')}
          subtitle={family.length === 0 ? t('people.addHint') : null}
          onPress={() => setSheet({})}
        />
      </RowsCard>
      {sheet && <DependantSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
