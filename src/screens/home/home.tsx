import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '@/api/accounts';
import { useMembership } from '@/api/membership';
import { useSchedule } from '@/api/schedule';
import { useTickets } from '@/api/support';
import { Button } from '@/components/button';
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
import { HOME_SCHEDULE_ITEMS } from '@/constants/app';
import { BookOpen, CalendarDays, IdCard, Mail, MessageCircle } from '@/constants/icons';
import { now } from '@/device/clock';
import { useT } from '@/i18n/translate';
import { useSession } from '@/session/store';
import { type CourseDetail, isCourseOver } from '@contract/courses';
import { isUpcoming, type ScheduleItem } from '@contract/schedule';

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

function nextItems(schedule: ScheduleItem[]): ReactElement | ReactElement[] {
  const next = schedule.filter((item) => isUpcoming(item, now())).slice(0, HOME_SCHEDULE_ITEMS);
  if (next.length === 0) return <NothingBooked />;
  return next.map((item) => <ScheduleCard key={scheduleKey(item)} item={item} showsDay />);
}

function Waitlists({ courses }: { courses: CourseDetail[] }): ReactElement | null {
  const t = useT();
  const waiting = courses.filter(
    (course) => course.myEnrollment?.waitlistPos && !isCourseOver(course, now()),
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
        Promise.all([profile, membership, schedule, tickets].map(({ refetch }) => refetch()))
      }
    >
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
      <Loaded remote={schedule}>{nextItems}</Loaded>
      <Waitlists courses={schedule.places.courses} />
    </Screen>
  );
}
