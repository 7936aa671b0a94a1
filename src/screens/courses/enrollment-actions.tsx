import type { ReactElement } from 'react';

import { useCharity } from '@/api/charity';
import { enrollmentIn, useEnroll, useWithdraw } from '@/api/courses';
import { useSchedule } from '@/api/schedule';
import { Callout } from '@/components/callout';
import { OverlapWarning } from '@/components/overlap-warning';
import { PlaceCancelled } from '@/components/place-cancelled';
import { Text } from '@/components/text';
import { Clock, Hourglass } from '@/constants/icons';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import {
  canWithdraw,
  courseStatus,
  type Enrollment,
  isCourseOver,
  type ListedCourse,
} from '@contract/courses';
import { termsOf } from '@contract/listings';
import { findClashes, hasSeat, type ScheduleItem } from '@contract/schedule';

import { JoinAction } from '../listings/join-action';
import { LeaveAction } from '../listings/leave-action';

interface Props {
  course: ListedCourse;
}

function Enroll({ course, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const status = courseStatus(course, now());
  const isClosed = status === 'Closed';
  return (
    <JoinAction
      kind="course"
      listing={course}
      write={useEnroll(course)}
      button={{
        label: t(isClosed ? 'enrollmentClosed' : 'enroll'),
        disabled: isClosed || !course.sessions,
      }}
      title={t('enrollTitle')}
      confirmLabel={t('enrollConfirm')}
    >
      <Text type="strong">{course.title}</Text>
      <Text>{`${t('sessionsCount', { count: course.sessionsCount })}\n${format.fee(course.fee, charity?.currency)}`}</Text>
      {status === 'Full' && <Callout tone="waiting" icon={Hourglass} text={t('courseFull')} />}
      <OverlapWarning clashes={findClashes(schedule, termsOf(course).meetings)} />
    </JoinAction>
  );
}

function Enrolled({
  course,
  enrollment,
}: Props & { enrollment: Enrollment | undefined }): ReactElement {
  const t = useT();
  const withdraw = useWithdraw(course.id);
  const position = enrollment?.waitlistPos;
  const mayWithdraw = canWithdraw(enrollment ?? { status: 'Enrolled' }, course, now());
  return (
    <>
      {position ? (
        <Callout tone="waiting" icon={Hourglass} text={t('waitlisted', { position })} spoken>
          {now() < course.startAt && <Text>{t('waitlistNote')}</Text>}
        </Callout>
      ) : (
        <Callout tone="good" text={t('enrolled')} spoken>
          {!mayWithdraw && <Text>{t('tooLateToWithdraw')}</Text>}
        </Callout>
      )}
      {mayWithdraw && (
        <LeaveAction
          place={enrollment}
          write={withdraw}
          label={t('withdraw')}
          title={t('withdrawTitle')}
          confirmLabel={t('withdrawConfirm')}
        >
          <Text>{t('withdrawBody')}</Text>
        </LeaveAction>
      )}
    </>
  );
}

export function EnrollmentActions({ course }: Props): ReactElement {
  const t = useT();
  const { data: schedule = [], places } = useSchedule();
  const enrollment = enrollmentIn(places, course.id);
  if (isCourseOver(course, now())) return <Callout tone="plain" icon={Clock} text={t('isOver')} />;
  return enrollment || hasSeat(schedule, course.id) ? (
    <Enrolled key={course.startAt} course={course} enrollment={enrollment} />
  ) : (
    <>
      {places.courses.some(({ id }) => id === course.id) && <PlaceCancelled kind="Course" />}
      <Enroll course={course} schedule={schedule} />
    </>
  );
}
