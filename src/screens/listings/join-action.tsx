import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useCharity } from '@/api/charity';
import { ApiError } from '@/api/errors';
import { type ListingKind, useRechecking } from '@/api/listings';
import { useMembership } from '@/api/membership';
import type { Listing } from '@/api/newest';
import type { Write } from '@/api/queries';
import { type ButtonProps, WriteButton } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { ChangedTerms } from '@/components/programme/changed-terms';
import { MembersOnlyCallout } from '@/components/programme/members-only-callout';
import { useOnline } from '@/device/status';
import { useSession } from '@/session/store';
import { termsDiffer, termsOf } from '@contract/listings';

interface Props {
  kind: ListingKind;
  listing: Listing;
  write: Write<number>;
  button: Pick<ButtonProps, 'label' | 'disabled'>;
  title: string;
  confirmLabel: string;
  /** As the dialog opens. */
  onAsk?(): void;
  /** The dialog's text. */
  children: ReactNode;
}

/** A refusal is shown only for as long as its cause holds. */
function currentError(
  { error, variables: versionSent }: Write<number>,
  listing: Listing,
  isOnline: boolean,
): ApiError | null {
  switch (error?.code) {
    case 'CHANGED':
      return null;
    // Offline, the phone's copy may not have caught up with the refusal.
    case 'MEMBERS_ONLY':
      return isOnline ? null : error;
    case 'FULL':
      return listing.status === 'Full' || !isOnline ? error : null;
    // A waitlist is refused when a seat is free.
    case 'NOT_ALLOWED':
      return listing.status === 'Open' && isOnline ? null : error;
    case 'CLOSED':
      return listing.version === versionSent ? error : null;
    default:
      return error;
  }
}

/** Book, Join the waitlist or Enroll: past sign-in and membership, and only on the terms that she has been shown. */
export function JoinAction({
  kind,
  listing,
  write,
  button,
  onAsk,
  children,
  ...dialog
}: Props): ReactElement {
  const navigation = useNavigation();
  const { status } = useSession();
  const isOnline = useOnline();
  const currency = useCharity()?.currency;
  const membership = useMembership();
  const [wasTurnedAway, setTurnedAway] = useState(false);
  const [termsSeen, setTermsSeen] = useState(termsOf(listing));
  const terms = termsOf(listing);
  const standing = membership.data;
  const isShutOut = listing.membersOnly && standing?.status !== 'Active';
  const error = currentError(write, listing, isOnline);
  useRechecking(kind, listing.id, (wasTurnedAway && isShutOut) || error?.code === 'FULL');

  if (wasTurnedAway && isShutOut) {
    return (
      <MembersOnlyCallout
        hasApplied={standing?.status === 'Pending' || Boolean(standing?.renewalPending)}
      />
    );
  }

  const start = (ask: () => void): void => {
    if (status !== 'signedIn') navigation.navigate('SignIn');
    else if (standing && isShutOut) setTurnedAway(true);
    else {
      write.reset();
      setTermsSeen(terms);
      onAsk?.();
      ask();
    }
  };
  const confirm = (askAgain: () => void): void => {
    setTermsSeen(terms);
    write.mutate(listing.version, {
      onError: ({ code }) => {
        if (code === 'CHANGED') askAgain();
        if (code === 'MEMBERS_ONLY') setTurnedAway(true);
      },
    });
  };
  return (
    <>
      <ErrorCallout error={error} />
      <ConfirmedAction
        {...dialog}
        trigger={(ask) => (
          <WriteButton {...button} busy={write.isPending} onPress={() => start(ask)} />
        )}
        revision={listing.version}
        onConfirm={confirm}
      >
        {(write.error?.code === 'CHANGED' || termsDiffer(termsSeen, terms)) && (
          <ChangedTerms before={termsSeen} now={terms} currency={currency} />
        )}
        {children}
      </ConfirmedAction>
    </>
  );
}
