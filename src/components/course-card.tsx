import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';

import { CircleCheck, Hourglass } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { ListedCourse } from '@contract/courses';
import { translated } from '@contract/translations';

import { Chip } from './chip';
import { CourseProgress } from './course-progress';
import { CurrentCharity } from './current-charity';
import { PicturedCard } from './pictured-card';
import { AvailabilityChip, availabilityOf, MembersOnlyChip } from './status-chips';

interface Props {
  course: ListedCourse;
  isEnrolled?: boolean;
  waitlistPos?: number | null;
}

export function CourseCard({ course, isEnrolled, waitlistPos }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const availability = availabilityOf(course);
  const rhythm = format.rhythm(course.sessions);
  const starts = format.start(course.startAt);
  const hasSeat = isEnrolled && !course.cancelled;
  return (
    <PicturedCard
      listing={course}
      title={translated(course, useLanguage()).title}
      when={rhythm ? `${rhythm.days}, ${rhythm.hours}` : starts}
      faded={course.cancelled}
      onPress={() => navigation.navigate('Course', { id: course.id })}
      lines={[
        [t('sessionsCount', { count: course.sessionsCount }), rhythm && starts],
        [
          format.price(course.fee, use(CurrentCharity)?.currency),
          !availability.obstacle && t('seatsLeft', { count: availability.seatsLeft }),
        ],
      ]}
    >
      {hasSeat && <Chip icon={CircleCheck} tone="good" label={t('enrolled')} />}
      {waitlistPos && !course.cancelled ? (
        <Chip icon={Hourglass} tone="waiting" label={t('waitlisted', { position: waitlistPos })} />
      ) : null}
      {availability.obstacle && !hasSeat && <AvailabilityChip {...availability} />}
      {course.membersOnly && <MembersOnlyChip />}
      {hasSeat && <CourseProgress sessions={course.sessions} />}
    </PicturedCard>
  );
}
