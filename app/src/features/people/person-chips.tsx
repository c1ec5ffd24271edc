import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { useRoom } from '../../ui/use-room';
import { useToday } from '../cities/use-cities';
import { DependantSheet } from './dependant-sheet';
import { givenName } from './given-name';
import { personIcon } from './person-icon';
import { choosePerson, useChosenPerson, usePeople, type Person, type Purpose } from './use-people';

export function PersonChips({ purpose }: { purpose: Purpose }): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { tight } = useRoom();
  const today = useToday();
  const people = usePeople(purpose);
  const chosen = useChosenPerson(purpose);
  const [adding, setAdding] = useState(false);

  function labelOf({ dependantId, name, birthDate }: Person): string {
    if (dependantId) return `${givenName(name)}, ${format.age(birthDate, today)}`;
    return purpose === 'order' ? t('people.forMe') : t('people.me', { name: givenName(name) });
  }

  return (
    <>
      <Row align="flex-start">
        <Row grow wrap role="radiogroup" aria-label={t('people.forWhom')}>
          {people.map((person) => (
            <Chip
              key={person.dependantId ?? 'holder'}
              grow
              label={labelOf(person)}
              caption={person.removed ? t('people.removed') : undefined}
              icon={tight ? undefined : personIcon(person.birthDate, today)}
              selected={person.dependantId === chosen.dependantId}
              onPress={() => choosePerson(person.dependantId)}
            />
          ))}
        </Row>
        <IconButton
          variant="outline"
          icon={UserRoundPlus}
          label={t('people.add')}
          onPress={() => setAdding(true)}
        />
      </Row>
      {adding && <DependantSheet onAdded={choosePerson} onClose={() => setAdding(false)} />}
    </>
  );
}
