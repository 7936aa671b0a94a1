import type { ReactElement } from 'react';

import { useCharity } from '@/api/charity';
import { useEnroll, useWithdraw } from '@/api/courses';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { OverlapWarning } from '@/components/programme/overlap-warning';
import { Hourglass } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import {
  canWithdraw,
  courseStatus,
  type Enrollment,
  isCourseOver,
  type ListedCourse,
} from '@contract/courses';
import { termsOf } from '@contract/listings';
import { findClashes, type ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { JoinAction } from '../listings/join-action';
import { LeaveAction } from '../listings/leave-action';

interface Props {
  course: ListedCourse;
}

export function Enroll({ course, schedule }: Props & { schedule: ScheduleItem[] }): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const status = courseStatus(course, now);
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
      <Text type="strong">{translated(course, useLanguage()).title}</Text>
      <Text>{`${t('sessionsCount', { count: course.sessionsCount })}\n${format.fee(course.fee, charity?.currency)}`}</Text>
      {status === 'Full' && <Callout tone="waiting" icon={Hourglass} text={t('courseFull')} />}
      <OverlapWarning clashes={findClashes(schedule, termsOf(course).meetings)} />
    </JoinAction>
  );
}

export function Withdraw({
  course,
  enrollment,
}: Props & { enrollment: Enrollment | undefined }): ReactElement | null {
  const now = useNow();
  const t = useT();
  const withdraw = useWithdraw(course.id);
  if (course.cancelled || isCourseOver(course, now)) return null;
  if (!canWithdraw(enrollment ?? { status: 'Enrolled' }, course, now)) {
    return (
      <Text color={COLORS.quiet} centered>
        {t('tooLateToWithdraw')}
      </Text>
    );
  }
  return (
    <LeaveAction
      place={enrollment}
      write={withdraw}
      label={t('withdraw')}
      title={t('withdrawTitle')}
      confirmLabel={t('withdrawConfirm')}
    >
      <Text>{t('withdrawBody')}</Text>
    </LeaveAction>
  );
}
