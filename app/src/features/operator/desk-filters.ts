import type { OrderStatus } from '@lab/core/rules/order-status';
import { accountState } from '../../infra/account-state';

/** The office applies to the home visits too. */
export const deskFilters = accountState<{ q: string; status?: OrderStatus; officeId?: string }>(
  'desk',
  { q: '' },
);

export function setFilters(changes: Partial<typeof deskFilters>): void {
  Object.assign(deskFilters, changes);
}
