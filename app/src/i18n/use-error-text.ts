import { useTranslation } from 'react-i18next';
import { ApiError } from '../infra/api-error';
import { useLocale } from './language';
import { resources } from './resources';

type Tables = Partial<Record<'errors' | 'validation', Record<string, string>>>;

/** Each feature's namespace holds the wording of its own error codes and validation sentences. */
function lookUp(namespaces: object, table: keyof Tables, key: string): string | undefined {
  return (Object.values(namespaces) as Tables[])
    .map((tables) => tables[table]?.[key])
    .find(Boolean);
}

/** Translates a contract's validation message, which is an English sentence. */
export function useValidationText(): (sentence: string) => string {
  const locale = useLocale();
  return (sentence) => lookUp(resources[locale], 'validation', sentence) ?? sentence;
}

/** Says why a call failed. The wording may use the answer's fields, as in `{{retryAfterSeconds}}`. */
export function useErrorText(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  return (error) => {
    if (!(error instanceof ApiError)) return t('errors.server_error');
    const wording = lookUp(resources[locale], 'errors', error.code) ?? t('errors.server_error');
    return i18n.services.interpolator.interpolate(wording, error.details, locale, {});
  };
}
