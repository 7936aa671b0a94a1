import { type ReactElement, useState } from 'react';

import { useCharity } from '@/api/charity';
import { type KnownCourse, useEnroll, useWithdraw } from '@/api/courses';
import { useSchedule } from '@/api/schedule';
import { WriteButton } from '@/components/button';
import { Callout, ErrorCallout } from '@/components/callout';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { MembersOnlyCallout } from '@/components/members-only-callout';
import { OverlapWarning } from '@/components/overlap-warning';
import { Text } from '@/components/text';
import { Hourglass } from '@/constants/icons';
import { now } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import { canWithdraw, courseStatus } from '@contract/courses';
import { findClashes, hasSeat, type ScheduleItem } from '@contract/schedule';

import { useEntryGate } from '../membership/use-entry-gate';

interface Props {
  course: KnownCourse;
}

function Enroll({ course, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const gate = useEntryGate(course.membersOnly);
  const enroll = useEnroll(course);
  const [isAsking, setAsking] = useState(false);
  const status = courseStatus(course, now());

  if (gate.showsMembersOnly) return <MembersOnlyCallout />;
  return (
    <>
      <ErrorCallout error={enroll.error} />
      <WriteButton
        label={t(status === 'Closed' ? 'enrollmentClosed' : 'enroll')}
        disabled={status === 'Closed' || !course.sessions}
        busy={enroll.isPending}
        onPress={() => gate.pass(() => setAsking(true))}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('enrollTitle')}
          confirmLabel={t('enrollConfirm')}
          onConfirm={() => enroll.mutate(undefined, { onError: gate.onRefusal })}
          onClose={() => setAsking(false)}
        >
          <Text type="strong">{course.title}</Text>
          <Text>{`${t('sessionsCount', { count: course.sessionsCount })}\n${format.fee(course.fee, charity?.currency)}`}</Text>
          {status === 'Full' && <Callout tone="waiting" icon={Hourglass} text={t('courseFull')} />}
          <OverlapWarning clashes={findClashes(schedule, course.sessions ?? [])} />
        </ConfirmDialog>
      )}
    </>
  );
}

function Enrolled({ course }: Props): ReactElement {
  const t = useT();
  const withdraw = useWithdraw(course);
  const [isAsking, setAsking] = useState(false);
  const position = course.myEnrollment?.waitlistPos;
  const mayWithdraw = canWithdraw(course.myEnrollment ?? { status: 'Enrolled' }, course, now());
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
      <ErrorCallout error={withdraw.error} />
      {mayWithdraw && (
        <WriteButton
          look="outline"
          label={t('withdraw')}
          disabled={!course.myEnrollment}
          busy={withdraw.isPending}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('withdrawTitle')}
          confirmLabel={t('withdrawConfirm')}
          onConfirm={withdraw.mutate}
          onClose={() => setAsking(false)}
          destructive
        >
          <Text>{t('withdrawBody')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function EnrollmentActions({ course }: Props): ReactElement {
  const { data: schedule = [] } = useSchedule();
  const hasPlace =
    course.myEnrollment === undefined ? hasSeat(schedule, course.id) : course.myEnrollment !== null;
  return hasPlace ? <Enrolled course={course} /> : <Enroll course={course} schedule={schedule} />;
}
