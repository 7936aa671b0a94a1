import type { ReactElement } from 'react';

import { enrollmentIn, useCourses } from '@/api/courses';
import { useSchedule } from '@/api/schedule';
import { EmptyState } from '@/components/basics/empty-state';
import { ListScreen } from '@/components/frames/list-screen';
import { CourseCard } from '@/components/programme/course-card';
import { BookOpen } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import { hasSeat } from '@contract/schedule';

export function CoursesScreen(): ReactElement {
  const t = useT();
  const schedule = useSchedule();
  return (
    <ListScreen
      title={t('courses')}
      list={useCourses()}
      empty={<EmptyState icon={BookOpen} text={t('noCourses')} />}
      keyOf={({ id }) => id}
      renderItem={(course) => (
        <CourseCard
          course={course}
          isEnrolled={hasSeat(schedule.data, course.id)}
          waitlistPos={enrollmentIn(schedule.places, course.id)?.waitlistPos}
        />
      )}
    />
  );
}
