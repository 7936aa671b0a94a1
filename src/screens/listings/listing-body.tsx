import { type ReactElement, type ReactNode, useState } from 'react';

import { useProfile } from '@/api/accounts';
import { activityIn, bookingIn } from '@/api/activities';
import { enrollmentIn } from '@/api/courses';
import { type ListingKind, listingPath } from '@/api/listings';
import type { Listing } from '@/api/newest';
import { useRecords } from '@/api/news';
import { usePlacesAround } from '@/api/past';
import { mayOfferPush, turnPushOff, turnPushOn, usePush } from '@/api/push';
import { PushOffer } from '@/components/account/push-offer';
import { UpdateCallout } from '@/components/account/update-row';
import { Card } from '@/components/basics/card';
import { Chip } from '@/components/basics/chip';
import { Column, Row } from '@/components/basics/layout';
import { LinkedText } from '@/components/basics/linked-text';
import { AvailabilityChip, availabilityOf } from '@/components/basics/status-chips';
import { useCategories } from '@/components/frames/current-charity';
import { Revealed } from '@/components/frames/reveal';
import { ScreenTitle } from '@/components/frames/screen';
import { AttendanceMark, CompletedChip } from '@/components/programme/attendance-mark';
import { CalendarButton } from '@/components/programme/calendar-button';
import { Cover } from '@/components/programme/cover';
import { ListingFacts } from '@/components/programme/listing-facts';
import { SeatStub } from '@/components/programme/seat-stub';
import { WaitlistCallout } from '@/components/programme/waitlist-callout';
import { useLanguage, useT } from '@/i18n/translate';
import { currentNews } from '@contract/current-news';
import { isCancelled, isOver } from '@contract/listings';
import { NOTICES } from '@contract/notice-kinds';
import { listingOf, type Notice } from '@contract/notices';
import { hasSeat } from '@contract/schedule';
import { translated } from '@contract/translations';

import { useSeen } from '../notices/use-seen';

/** These say more than the rest of the screen does, and so stay after she has read them. */
function lasts({ kind }: Notice): boolean {
  return NOTICES[kind].claim === 'message' || NOTICES[kind].claim === 'cancelled';
}

interface Props {
  kind: ListingKind;
  listing: Listing;
  whenAndWhere: ReactNode;
}

export function ListingBody({ kind, listing, whenAndWhere }: Props): ReactElement {
  const records = useRecords();
  const { now } = records;
  const t = useT();
  const push = usePush();
  const categoryOf = useCategories();
  const holder = useProfile().data?.fullName;
  const { data: schedule, places } = usePlacesAround(listing);
  const { id } = listing;
  const { title, description } = translated(listing, useLanguage());

  const notices = useSeen((notice) => listingOf(notice) === id);
  const fresh = currentNews(
    notices.filter(({ read }) => !read),
    records,
  );
  const lasting = currentNews(
    notices.filter((notice) => notice.read && lasts(notice)),
    records,
  );

  const { obstacle, seatsLeft } = availabilityOf(listing, now);
  const isOn = !isCancelled(listing) && !isOver(listing, now);
  const [booking, enrollment] = [bookingIn(places, id), enrollmentIn(places, id)];
  const hasTicket = isOn && hasSeat(schedule, id) && !booking?.cannotCome;
  const position = isOn && (enrollment?.waitlistPos ?? activityIn(places, id)?.myWaitlistPos);
  const wasTakenOff =
    isOn && schedule?.some((item) => (item.activityId ?? item.courseId) === id && item.isPlaceOnly);
  // A place that she had on arrival needs no pointing out.
  const [hadPlace] = useState(() => hasTicket || Boolean(position) || !schedule);
  const offer = fresh.length === 0 && mayOfferPush(push) && (
    <PushOffer
      title={t('pushTitle')}
      body={t('pushBody')}
      onYes={() => void turnPushOn(t('updates'))}
      onNo={turnPushOff}
    />
  );

  return (
    <>
      <Cover listing={listing} faded={isCancelled(listing)} />
      <Column gap="sm">
        <ScreenTitle>{title}</ScreenTitle>
        <Row wrap gap="xs">
          {!(kind === 'course' && hasSeat(schedule, id) && listing.startAt <= now) && (
            // When booking opens is said beside its button.
            <AvailabilityChip
              seatsLeft={seatsLeft}
              obstacle={obstacle?.time ? undefined : obstacle}
            />
          )}
          <AttendanceMark attended={booking?.status === 'Attended'} />
          {enrollment?.status === 'Completed' && <CompletedChip />}
          {'category' in listing && (
            <Chip
              icon={categoryOf(listing.category).look.icons[0]}
              tone="plain"
              label={categoryOf(listing.category).name}
            />
          )}
        </Row>
      </Column>
      {fresh.length > 0 && (
        // It counts as seen from now on, so it must be in front of her.
        <Revealed on={fresh[0]?.id}>
          {fresh.map((notice) => (
            <UpdateCallout key={notice.id} update={notice} />
          ))}
        </Revealed>
      )}
      {wasTakenOff && !fresh.some((notice) => NOTICES[notice.kind].claim === 'takenOff') && (
        <UpdateCallout
          update={{ kind: kind === 'activity' ? 'BookingCancelled' : 'EnrollmentRemoved' }}
        />
      )}
      {hasTicket && (
        <Revealed on={!hadPlace && fresh.length === 0}>
          <SeatStub
            headline={t(kind === 'activity' ? 'youAreBooked' : 'enrolled')}
            details={`${title}\n${holder ?? ''}`.trim()}
          >
            {whenAndWhere}
            <CalendarButton path={listingPath(kind, id)} />
          </SeatStub>
        </Revealed>
      )}
      {position ? (
        <Revealed on={!hadPlace}>
          <WaitlistCallout listing={listing} position={position} />
        </Revealed>
      ) : null}
      {lasting.map((notice) => (
        <UpdateCallout key={notice.id} update={notice} />
      ))}
      {hasTicket || position ? offer : null}
      <Card>
        {!hasTicket && whenAndWhere}
        <ListingFacts listing={listing} />
      </Card>
      {description !== '' && <LinkedText>{description}</LinkedText>}
    </>
  );
}
