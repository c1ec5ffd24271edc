import type { Endpoint } from '@lab/core/api/endpoint';

/** Where faults are reported. Nothing but the user's id may identify anyone. */
export interface Monitor {
  setUser: (id: string | undefined) => void;
  reportCrash: (error: unknown) => void;
  reportFailedCall: (endpoint: Endpoint, status: number) => void;
}
