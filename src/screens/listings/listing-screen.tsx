import type { ReactElement, ReactNode } from 'react';

import { type ListingKind, listingPath } from '@/api/listings';
import type { Listing } from '@/api/newest';
import { Callout } from '@/components/basics/callout';
import { Loaded } from '@/components/basics/loaded';
import { Screen } from '@/components/frames/screen';
import { useLinkPreviewUntil } from '@/components/frames/use-link-preview';
import { ShareButton } from '@/components/programme/share-button';
import { Clock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { Remote } from '@/types/remote';
import { isCancelled, isOver } from '@contract/listings';
import { translated } from '@contract/translations';

import { ListingBody } from './listing-body';

interface Props<Item extends Listing> {
  kind: ListingKind;
  remote: Remote<Item>;
  /** Book or Enroll. */
  footer: ReactNode;
  /** What she can still do once it is over. */
  afterwards: ReactNode;
  /** Its day and place. They go on her ticket once she has one. */
  whenAndWhere(listing: Item): ReactNode;
  /** What follows the description. */
  rest(listing: Item): ReactNode;
}

/** The screen of an activity or a course. */
export function ListingScreen<Item extends Listing>({
  kind,
  remote,
  footer,
  afterwards,
  whenAndWhere,
  rest,
}: Props<Item>): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  useLinkPreviewUntil(remote);
  const known = remote.data;
  const share = known && (
    <ShareButton
      text={`${translated(known, language).title}\n${format.dayAndTime(known.startAt)}`}
      path={listingPath(kind, known.id)}
    />
  );
  const isPast = known && !isCancelled(known) && isOver(known, now);
  return (
    <Screen
      hasBack
      title={known ? undefined : t(kind)}
      besideBack={share}
      onRefresh={remote.refetch}
      footer={
        isPast ? (
          <>
            <Callout tone="plain" icon={Clock} text={t('isOver')} />
            {afterwards}
          </>
        ) : (
          known && !isCancelled(known) && footer
        )
      }
    >
      <Loaded remote={remote}>
        {(listing) => (
          <>
            <ListingBody kind={kind} listing={listing} whenAndWhere={whenAndWhere(listing)} />
            {rest(listing)}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
