import { downloadOffices, type Office } from '@lab/core/api/offices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Tagged } from '../../infra/api';
import { useApi } from '../../infra/services';
import { syncedQuery } from '../../infra/synced-query';

type Download = Tagged<{ offices: Office[] }>;

const officesOf = ({ data }: Download): Office[] => data.offices;

/** Every office of the network. */
export function useOffices(): UseQueryResult<Office[]> {
  const api = useApi();
  const fetch = (known: Download | undefined): Promise<Download> =>
    api.ifChanged(known, downloadOffices);
  return useQuery({
    ...syncedQuery({ queryKey: ['offices'], keep: 'public', fetch }),
    select: officesOf,
  });
}

export function useOffice(id: string | null | undefined): Office | undefined {
  const { data } = useOffices();
  return useMemo(() => data?.find((office) => office.id === id), [data, id]);
}
