import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { localDate } from '@/device/calendar';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { CourseDetail } from '@contract/courses';
import { termsOf } from '@contract/listings';
import { translated } from '@contract/translations';

import { Heading } from '../basics/text';
import { CompletedChip } from './attendance-mark';
import { PicturedCard } from './pictured-card';

/** Latest first. Nothing until she has completed one. */
export function CompletedCourses({ courses }: { courses: CourseDetail[] }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const completed = courses
    .filter(({ myEnrollment }) => myEnrollment?.status === 'Completed')
    .sort((a, b) => b.startAt.localeCompare(a.startAt));
  if (completed.length === 0) return null;
  return (
    <>
      <Heading>{t('completedCourses')}</Heading>
      {completed.map((course) => (
        <PicturedCard
          key={course.id}
          listing={course}
          title={translated(course, language).title}
          when={format.date(localDate(termsOf(course).meetings.at(-1)?.startAt ?? course.startAt))}
          lines={[]}
          onPress={() => navigation.navigate('Course', { id: course.id })}
        >
          <CompletedChip />
        </PicturedCard>
      ))}
    </>
  );
}
