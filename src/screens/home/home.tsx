import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '@/api/accounts';
import { useMembership } from '@/api/membership';
import { hasUnseenChange, useUpdates } from '@/api/notices';
import { useSchedule } from '@/api/schedule';
import { useTickets } from '@/api/support';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { CourseCard } from '@/components/course-card';
import { Row } from '@/components/layout';
import { LinkRow } from '@/components/link-row';
import { Loaded } from '@/components/loaded';
import { NothingBooked, ScheduleCard, scheduleKey } from '@/components/schedule-card';
import { Screen } from '@/components/screen';
import { Shortcut } from '@/components/shortcut';
import { SignInInvitation } from '@/components/sign-in-invitation';
import { MembershipChip } from '@/components/status-chips';
import { Heading } from '@/components/text';
import { UpdateRow } from '@/components/update-row';
import { HOME_SCHEDULE_ITEMS, HOME_UPDATES } from '@/constants/app';
import { Bell, BookOpen, CalendarDays, IdCard, Mail, MessageCircle } from '@/constants/icons';
import { now } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { openUpdate } from '@/navigation/updates';
import { useSession } from '@/session/store';
import type { Plan, Update } from '@/types/updates';
import { type CourseDetail, isCourseOver } from '@contract/courses';
import { isUpcoming } from '@contract/schedule';

function Shortcuts(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const open = (screen: 'Activities' | 'Courses' | 'Support') => () =>
    navigation.navigate('Tabs', { screen });
  return (
    <Row wrap>
      <Shortcut icon={CalendarDays} label={t('activities')} onPress={open('Activities')} />
      <Shortcut icon={BookOpen} label={t('courses')} onPress={open('Courses')} />
      <Shortcut icon={MessageCircle} label={t('support')} onPress={open('Support')} />
    </Row>
  );
}

/** A cancelled one is shown only in a place that no real booking needs. */
function nextItems(schedule: Plan[], updates: Update[] | undefined): ReactElement | ReactElement[] {
  const upcoming = schedule.filter((item) => isUpcoming(item, now()));
  const chosen = [...upcoming]
    .sort((a, b) => Number(a.cancelledByOrganiser) - Number(b.cancelledByOrganiser))
    .slice(0, HOME_SCHEDULE_ITEMS);
  if (chosen.length === 0) return <NothingBooked />;
  return upcoming
    .filter((item) => chosen.includes(item))
    .map((item) => (
      <ScheduleCard
        key={scheduleKey(item)}
        item={item}
        isChanged={hasUnseenChange(updates, item)}
        showsDay
      />
    ));
}

function Waitlists({ courses }: { courses: CourseDetail[] }): ReactElement | null {
  const t = useT();
  const waiting = courses.filter(
    (course) =>
      course.myEnrollment?.waitlistPos && !course.cancelled && !isCourseOver(course, now()),
  );
  if (waiting.length === 0) return null;
  return (
    <>
      <Heading>{t('waitingFor')}</Heading>
      {waiting.map((course) => (
        <CourseCard
          key={course.id}
          course={course}
          waitlistPos={course.myEnrollment?.waitlistPos}
        />
      ))}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { status } = useSession();
  const profile = useProfile();
  const membership = useMembership();
  const schedule = useSchedule();
  const tickets = useTickets();
  const updates = useUpdates();
  // A reply has its row from her tickets, once however many came.
  const unread = updates.data?.filter(({ read, kind }) => !read && kind !== 'TicketReply') ?? [];
  const title = profile.data ? t('greeting', { name: profile.data.fullName }) : t('greetingGuest');

  if (status !== 'signedIn') {
    return (
      <Screen title={title}>
        <SignInInvitation />
        <Shortcuts />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onRefresh={() =>
        Promise.all([profile, membership, updates, tickets].map(({ refetch }) => refetch()))
      }
    >
      {unread.slice(0, HOME_UPDATES).map((update) => (
        <UpdateRow key={update.id} update={update} onPress={() => openUpdate(navigation, update)} />
      ))}
      <LinkRow icon={Bell} label={t('updates')} onPress={() => navigation.navigate('Updates')}>
        {unread.length > 0 && (
          <Chip icon={Mail} tone="accent" label={t('unread', { count: unread.length })} />
        )}
      </LinkRow>
      <LinkRow
        icon={IdCard}
        label={t('membership')}
        onPress={() => navigation.navigate('Membership')}
      >
        {membership.data && <MembershipChip status={membership.data.status} />}
      </LinkRow>
      {/* No subject or category: she may be showing Home to her employer. */}
      {tickets.data
        ?.filter(({ unreadForUser }) => unreadForUser > 0)
        .map(({ id }) => (
          <LinkRow
            key={id}
            icon={Mail}
            label={t('newReply')}
            isNew
            onPress={() => navigation.navigate('Ticket', { id })}
          />
        ))}
      <Shortcuts />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Heading>{t('comingUp')}</Heading>
        <Button
          look="link"
          icon={CalendarDays}
          label={t('mySchedule')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Schedule' } })
          }
        />
      </Row>
      <Loaded remote={schedule}>{(items) => nextItems(items, updates.data)}</Loaded>
      <Waitlists courses={schedule.places.courses} />
    </Screen>
  );
}
