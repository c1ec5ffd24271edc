import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { getMe, type User } from '@lab/core/api/account';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '../i18n/language';
import { watchConnection } from './connection';
import { sendRequest } from './send-request';
import { useApi } from './services';
import { restoreSession } from './session';
import { watchSignOuts } from './sign-outs';
import { dropSharedCopies } from './storage/share-file';

/** True once the fonts, the language and the last session are loaded. */
export function useLaunch(): boolean {
  const { url } = useApi();
  const [ready, setReady] = useState(false);

  useEffect(() => watchConnection(url), [url]);
  useEffect(() => watchSignOuts(url), [url]);
  // The last launch may have been killed before it could.
  useEffect(dropSharedCopies, []);

  useEffect(() => {
    const fetchUser = (token: string): Promise<User> =>
      sendRequest<User>(
        url,
        getMe,
        { headers: { authorization: `Bearer ${token}` } },
        { read: (response) => response.json() },
      );
    void Promise.allSettled([
      loadAsync({ Inter_400Regular, Inter_600SemiBold }),
      restoreLanguage(),
      restoreSession(fetchUser),
    ]).then(() => setReady(true));
  }, [url]);

  return ready;
}
