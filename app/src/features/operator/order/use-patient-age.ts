import type { Order } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import { useFormat } from '../../../i18n/use-format';

/** The age that chooses the ranges: on the day of the sample, or today until it is taken. */
export function usePatientAge({ patient, timezone, takenAt }: Order): string {
  return useFormat().age(patient.birthDate, dateIn(timezone, takenAt ?? new Date()));
}
