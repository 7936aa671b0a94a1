import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BookOpen, CircleCheck, Hourglass } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { Course } from '@contract/courses';

import { Chip } from './chip';
import { DatedCard } from './dated-card';
import { BriefFact } from './fact';
import { Row } from './layout';
import { CourseChip, MembersOnlyChip } from './status-chips';

interface Props {
  course: Course;
  isEnrolled?: boolean;
  waitlistPos?: number | null;
}

export function CourseCard({ course, isEnrolled, waitlistPos }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <DatedCard
      day={course.startAt}
      title={course.title}
      faded={course.cancelled}
      onPress={() => navigation.navigate('Course', { id: course.id })}
    >
      <BriefFact icon={BookOpen}>{t('sessionsCount', { count: course.sessionsCount })}</BriefFact>
      <Row wrap gap="xs">
        {isEnrolled && !course.cancelled && (
          <Chip icon={CircleCheck} tone="good" label={t('enrolled')} />
        )}
        {waitlistPos && !course.cancelled ? (
          <Chip
            icon={Hourglass}
            tone="waiting"
            label={t('waitlisted', { position: waitlistPos })}
          />
        ) : null}
        <CourseChip course={course} />
        {course.membersOnly && <MembersOnlyChip />}
      </Row>
    </DatedCard>
  );
}
