import { signOut } from '@lab/core/api/auth';
import { useApi } from '../../infra/services';
import { endSession } from '../../infra/session';

/** Wipes the device at once, whether or not the server can be told. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  return async () => {
    await Promise.allSettled([api.call(signOut), endSession()]);
  };
}
