import { requestCode } from '@lab/core/api/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../../i18n/language';
import { useApi } from '../../infra/services';
import { lockSeconds } from './refusals';

export function useRequestCode(
  lock: (seconds: number) => void,
): UseMutationResult<{ phone: string }, Error, string> {
  const api = useApi();
  const locale = useLocale();
  return useMutation({
    mutationFn: (phone: string) => api.call(requestCode, { body: { phone, locale } }),
    onError: (error) => lock(lockSeconds(error)),
  });
}
