import { useEffect } from 'react';
import { useLocale } from '../../i18n/language';
import { useOnline } from '../../infra/connection';
import { useMe, useUpdateMe } from '../../infra/use-me';

/** Pushes and PDFs come in the account's language, so it follows the one on screen. */
export function useAccountLanguage(): void {
  const locale = useLocale();
  const differs = useMe().locale !== locale;
  const online = useOnline();
  const { mutate } = useUpdateMe();
  useEffect(() => {
    if (differs && online) mutate({ locale });
  }, [differs, online, locale, mutate]);
}
