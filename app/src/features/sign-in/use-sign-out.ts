import { useApi } from '../../infra/services';
import { endSession, session } from '../../infra/session';
import { signOutOnServer } from '../../infra/sign-outs';

/** Wipes the device at once, without waiting for the server. */
export function useSignOut(): () => Promise<void> {
  const { url } = useApi();
  return () => {
    if (session.account) void signOutOnServer(url, session.account.token);
    return endSession();
  };
}
