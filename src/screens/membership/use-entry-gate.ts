import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ApiError } from '@/api/errors';
import { useMembership } from '@/api/membership';
import { useSession } from '@/session/store';

interface EntryGate {
  /** Goes on to `next`, unless she must first sign in or become a member. */
  pass(next: () => void): void;
  /** The server has the last word on who is a member. */
  onRefusal(error: ApiError): void;
  showsMembersOnly: boolean;
}

export function useEntryGate(membersOnly: boolean): EntryGate {
  const navigation = useNavigation();
  const { status } = useSession();
  const membership = useMembership();
  const [wasTurnedAway, setTurnedAway] = useState(false);
  const isMember = membership.data?.status === 'Active';
  const turnAway = (): void => {
    setTurnedAway(true);
    // Staff may have decided since; an approval takes the message away again.
    void membership.refetch();
  };
  return {
    pass(next) {
      if (status !== 'signedIn') navigation.navigate('SignIn');
      else if (membersOnly && membership.data && !isMember) turnAway();
      else next();
    },
    onRefusal({ code }) {
      if (code === 'MEMBERS_ONLY') turnAway();
    },
    showsMembersOnly: wasTurnedAway && !isMember,
  };
}
