import { useQuery } from '@tanstack/react-query';

import { CHARITY_FRESH_MS } from '@/constants/timing';
import type { Charity } from '@contract/charity';

import { publicApi } from './client';
import { sharedKey } from './keys';

export function useCharity(): Charity | undefined {
  return useQuery({
    queryKey: sharedKey('charity'),
    queryFn: async () => (await publicApi.get<Charity>('/charity')).data,
    staleTime: CHARITY_FRESH_MS,
  }).data;
}
