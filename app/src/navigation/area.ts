import type { User } from '@lab/core/api/account';

/** The parts of the app, each with its first screen. A user is in exactly one. */
export const AREAS = {
  '(patient)': '/catalogue',
  desk: '/desk',
  'profile-setup': '/profile-setup',
  'sign-in': '/sign-in',
} as const;

export type Area = keyof typeof AREAS;

export function areaOf(user: User | undefined): Area {
  if (!user) return 'sign-in';
  if (user.role === 'operator') return 'desk';
  return user.name && user.sex && user.birthDate && user.cityId ? '(patient)' : 'profile-setup';
}
