import { getLab, type Lab } from '@lab/core/api/lab';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './services';

/** The lab's name and contacts, once known. */
export function useLab(): Lab | undefined {
  const api = useApi();
  return useQuery({ queryKey: ['lab'], queryFn: () => api.call(getLab), meta: { keep: 'public' } })
    .data;
}
