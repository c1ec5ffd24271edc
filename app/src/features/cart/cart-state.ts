import type { User } from '@lab/core/api/account';
import { randomUUID } from 'expo-crypto';
import { accountState } from '../../infra/account-state';

/** A test, with the price at which it was chosen and the city of that price. */
export interface CartItem {
  testId: string;
  amount: string;
  cityId: string | null;
}

/** What the order form holds besides the address. */
export interface Place {
  mode: 'office' | 'home';
  officeId: string;
  slotDate: string;
  slotWindow: string;
}

export const cart = accountState('cart', {
  items: [] as CartItem[],
  /** The id of the order that is being repeated. Its sensitive tests stay under its veil. */
  repeats: null as string | null,
  draft: null as { madeFor: string; place: Partial<Place> } | null,
  /** Typed once, and offered for every later visit. */
  homeAddress: '',
  idempotencyKey: null as string | null,
});

/** Starts a new order with these tests. */
export function refillCart(items: CartItem[], repeats: string | null = null): void {
  Object.assign(cart, { items, repeats, draft: null, idempotencyKey: null });
}

// Choosing another city or usual office outranks what was left in the form.
const settingsOf = ({ cityId, chosenOfficeId }: User): string => `${cityId} ${chosenOfficeId}`;

export function rememberPlace(user: User, place: Partial<Place>): void {
  cart.draft = { madeFor: settingsOf(user), place };
}

export const rememberedPlace = (user: User): Partial<Place> =>
  cart.draft?.madeFor === settingsOf(user) ? cart.draft.place : {};

export function rememberAddress(address: string): void {
  cart.homeAddress = address;
}

/** The same from the first try until the order is known to be placed, also through a restart. */
export const idempotencyKey = (): string => (cart.idempotencyKey ??= randomUUID());

export function forgetIdempotencyKey(): void {
  cart.idempotencyKey = null;
}
