import { useMutation } from '@tanstack/react-query';

import { useNow } from '@/device/clock';
import type { Remote } from '@/types/remote';
import { dateInZone, type PlainDate } from '@contract/dates';
import {
  type Application,
  type EmergencyContact,
  type Membership,
  type MembershipCard,
  statusOn,
} from '@contract/membership';

import { useCharity } from './charity';
import { api } from './client';
import { ownKey } from './keys';
import { refetch, updateCached, useOwnQuery, type Write } from './queries';

/** The saved copy has the card alone. */
export type KnownMembership = MembershipCard & Partial<Membership>;

export function useCharityToday(): PlainDate {
  return dateInZone(useNow(), useCharity()?.timeZone ?? 'UTC');
}

/** A saved card expires on its date even if the phone stays offline. */
export function useMembership(): Remote<KnownMembership> {
  const today = useCharityToday();
  const { data, ...rest } = useOwnQuery<KnownMembership>('membership', '/me/membership');
  return { ...rest, data: data && { ...data, status: statusOn(data, today) } };
}

function useMembershipWrite<Input>(method: 'post' | 'patch', path: string): Write<Input> {
  return useMutation({
    mutationFn: async (input) => {
      const { data } = await api[method]<Membership>(path, input);
      updateCached(ownKey('membership'), () => data);
    },
    onError: () => void refetch(ownKey('membership')),
  });
}

export function useApply(): Write<Application> {
  return useMembershipWrite('post', '/me/membership');
}

export function useChangeEmergencyContact(): Write<Partial<EmergencyContact>> {
  return useMembershipWrite('patch', '/me/emergency-contact');
}
