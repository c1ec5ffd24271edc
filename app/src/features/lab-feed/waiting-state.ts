import type { WaitingItem, WaitingReason } from '@lab/core/api/lab-feed';
import { comparePatients, rowsOnOffer } from '@lab/core/rules/waiting-result';

type State = WaitingReason | 'patient_corrected' | 'superseded' | 'older' | 'partly_older';

export const patientDiffers = ({ patient, order }: WaitingItem): boolean =>
  !!patient && !!order && comparePatients(patient, order.patient) === 'different';

export const onlyWithdraws = (item: WaitingItem): boolean =>
  rowsOnOffer(item).every(({ intent }) => intent === 'withdrawal');

/** Why an item waits now, which may not be why it began to. */
export function stateOf(item: WaitingItem): State {
  const { reason, rows } = item;
  const offered = rowsOnOffer(item);
  if (rows.length > 0 && offered.length === 0) return 'superseded';
  if (offered.some(({ older }) => older)) return 'older';
  if (rows.some(({ older }) => older)) return 'partly_older';
  return reason === 'patient_differs' && !patientDiffers(item) ? 'patient_corrected' : reason;
}
