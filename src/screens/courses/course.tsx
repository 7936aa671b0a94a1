import type { ReactElement } from 'react';

import { courseIn, useCourse } from '@/api/courses';
import { usePlacesAround } from '@/api/past';
import { Button } from '@/components/basics/button';
import { Fact, LeadFact } from '@/components/basics/fact';
import { Loaded } from '@/components/basics/loaded';
import { Heading } from '@/components/basics/text';
import { CourseProgress } from '@/components/programme/course-progress';
import { VenueFact } from '@/components/programme/listing-facts';
import { SessionTimeline } from '@/components/programme/session-timeline';
import { Award, CalendarDays, Check, Clock } from '@/constants/icons';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { type ListedCourse, sessionsAttended } from '@contract/courses';
import { termsOf } from '@contract/listings';
import { hasSeat, isUpcoming } from '@contract/schedule';

import { ListingScreen } from '../listings/listing-screen';
import { Enroll, Withdraw } from './enrollment-actions';

function WhenAndWhere({
  course,
  isEnrolled,
  attended,
}: {
  attended: string[] | undefined;
  course: ListedCourse;
  isEnrolled: boolean;
}): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const rhythm = format.rhythm(course.sessions);
  const { meetings } = termsOf(course);
  const next = meetings.find((meeting) => isUpcoming(meeting, now)) ?? meetings[0];
  const starts = format.start(course.startAt);
  return (
    <>
      {rhythm && (
        <LeadFact icon={Clock} detail={rhythm.hours}>
          {rhythm.days}
        </LeadFact>
      )}
      <LeadFact
        icon={CalendarDays}
        detail={
          isEnrolled && next && course.startAt <= now && isUpcoming(next, now)
            ? `${t('nextSession')}: ${format.day(next.startAt)}`
            : starts
        }
      >
        {t('sessionsCount', { count: course.sessionsCount })}
      </LeadFact>
      {next && <VenueFact venue={next.venue} />}
      {isEnrolled && <CourseProgress sessions={course.sessions} attended={attended} />}
    </>
  );
}

export function CourseScreen({ route, navigation }: ScreenProps<'Course'>): ReactElement {
  const t = useT();
  const { id } = route.params;
  const remote = useCourse(id);
  const { data: schedule = [], places } = usePlacesAround(remote.data);
  const hers = courseIn(places, id);
  const [enrollment, attended] = [hers?.myEnrollment ?? undefined, hers && sessionsAttended(hers)];
  const isEnrolled = hasSeat(schedule, id);
  const hasPlace = isEnrolled || enrollment !== undefined;
  const certificate = enrollment?.status === 'Completed' && (
    <Button
      icon={Award}
      label={t('certificate')}
      onPress={() => navigation.navigate('Certificate', { id })}
    />
  );
  return (
    <ListingScreen
      kind="course"
      remote={remote}
      footer={
        hasPlace ? certificate : remote.data && <Enroll course={remote.data} schedule={schedule} />
      }
      afterwards={certificate}
      whenAndWhere={(course) => (
        <WhenAndWhere course={course} isEnrolled={isEnrolled} attended={attended} />
      )}
      rest={(course) => (
        <>
          <Fact icon={Check} label={t('prerequisites')}>
            {course.prerequisites || t('noPrerequisites')}
          </Fact>
          <Heading>{t('sessions')}</Heading>
          {course.sessions ? (
            <SessionTimeline sessions={course.sessions} attended={attended} />
          ) : (
            <Loaded remote={{ ...remote, data: undefined }} />
          )}
          {hasPlace && <Withdraw key={course.startAt} course={course} enrollment={enrollment} />}
        </>
      )}
    />
  );
}
