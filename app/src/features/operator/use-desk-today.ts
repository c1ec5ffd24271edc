import { dateIn } from '@lab/core/rules/calendar';
import { useSnapshot } from 'valtio';
import { useMe } from '../../infra/use-me';
import { useOffice } from '../offices/use-offices';
import { deskFilters } from './desk-filters';

/** Today at the office in view. The whole network has no one date, so there it is the device's. */
export function useDeskToday(): string {
  const { officeId } = useSnapshot(deskFilters);
  const office = useOffice(useMe().officeId ?? officeId);
  return dateIn(office?.timezone ?? 'system', new Date());
}
