import type { Identity } from '@lab/core/api/account';
import type { Currency, Sex } from '@lab/core/api/fields';
import type { OrderStatus } from '@lab/core/rules/order-status';

export interface OrderRow {
  id: string;
  number: string;
  userId: string | null;
  dependantId: string | null;
  patientName: string;
  patientSex: Sex;
  patientBirthDate: string;
  cityId: string;
  officeId: string;
  mode: 'office' | 'home';
  homeAddress: string | null;
  slotDate: string | null;
  slotWindow: string | null;
  total: string;
  currency: Currency;
  collectionFee: string | null;
  homeVisitFee: string | null;
  status: OrderStatus;
  cancelledByLab: boolean;
  cancelReason: string | null;
  createdAt: Date;
  confirmedAt: Date | null;
  takenAt: Date | null;
  inProgressAt: Date | null;
  completedAt: Date | null;
  cancelledAt: Date | null;
  updatedAt: Date;
  reportVersion: number;
  seenReportVersion: number;
  revision: number;
}

/** The column that holds when an order reached each status. */
export const REACHED_AT = {
  preliminary: 'createdAt',
  confirmed: 'confirmedAt',
  sample_taken: 'takenAt',
  in_progress: 'inProgressAt',
  completed: 'completedAt',
  cancelled: 'cancelledAt',
} as const satisfies Record<OrderStatus, keyof OrderRow>;

export const patientOf = (order: OrderRow): Identity => ({
  name: order.patientName,
  sex: order.patientSex,
  birthDate: order.patientBirthDate,
});

export const patientColumns = (patient: Partial<Identity>): Partial<OrderRow> => ({
  patientName: patient.name,
  patientSex: patient.sex,
  patientBirthDate: patient.birthDate,
});
