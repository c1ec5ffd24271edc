import type { Office } from '@lab/core/api/offices';
import type { Position } from '@lab/core/rules/distance';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import type { Pin } from './map-props';

interface PinMaker {
  office: (office: Office, kind?: 'office' | 'selected') => Pin;
  cluster: (id: number, position: Position, count: number) => Pin;
  /** None while the position is unknown. */
  user: (position: Position | undefined) => Pin[];
}

const pin = (kind: Pin['kind'], id: string | number, position: Position, label: string): Pin => ({
  key: `${kind} ${id} ${label}`,
  kind,
  position,
  label,
});

export function usePins(): PinMaker {
  const { t } = useTranslation('offices');
  const format = useFormat();
  return {
    office: (office, kind = 'office') => pin(kind, office.id, office, format.address(office)),
    cluster: (id, position, count) => ({
      ...pin('cluster', id, position, t('map.cluster', { count })),
      count,
    }),
    user: (position) => (position ? [pin('user', '', position, t('map.you'))] : []),
  };
}
