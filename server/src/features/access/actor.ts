import type { Locale } from '@lab/core/api/fields';

/** The signed-in user behind a request. */
export interface Actor {
  id: string;
  role: 'patient' | 'operator';
  /** An operator with no office handles the whole network. */
  officeId: string | null;
  locale: Locale;
  sessionId: string;
}
