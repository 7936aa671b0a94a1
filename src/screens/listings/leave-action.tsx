import type { ReactElement, ReactNode } from 'react';

import type { Write } from '@/api/queries';
import { WriteButton } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';

interface Props<Place> {
  /** Undefined while the phone knows that she has a place, but not which. */
  place: Place | undefined;
  write: Write<Place>;
  look?: 'link' | 'outline';
  label: string;
  title: string;
  confirmLabel: string;
  /** The dialog's text. */
  children: ReactNode;
}

/** Any way of giving up a seat, or a place on a waitlist. */
export function LeaveAction<Place>({
  place,
  write,
  look = 'link',
  label,
  ...dialog
}: Props<Place>): ReactElement {
  return (
    <>
      <ErrorCallout error={write.error} />
      <ConfirmedAction
        {...dialog}
        trigger={(ask) => (
          <WriteButton
            look={look}
            label={label}
            disabled={!place}
            busy={write.isPending}
            onPress={ask}
          />
        )}
        onConfirm={() => place && write.mutate(place)}
        destructive
      />
    </>
  );
}
