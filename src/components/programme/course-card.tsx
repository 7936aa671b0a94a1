import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CircleCheck, Hourglass } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import type { ListedCourse } from '@contract/courses';
import { translated } from '@contract/translations';

import { Chip } from '../basics/chip';
import { Text } from '../basics/text';
import { CourseProgress } from './course-progress';
import { CardFacts } from './listing-facts';
import { PicturedCard } from './pictured-card';

interface Props {
  course: ListedCourse;
  isEnrolled?: boolean;
  waitlistPos?: number | null;
}

export function CourseCard({ course, isEnrolled, waitlistPos }: Props): ReactElement {
  const now = useNow();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const rhythm = format.rhythm(course.sessions);
  const starts = format.start(course.startAt);
  const hasSeat = isEnrolled && !course.cancelled;
  return (
    <PicturedCard
      listing={course}
      title={translated(course, useLanguage()).title}
      when={rhythm ? `${rhythm.days}\n${rhythm.hours}` : starts}
      faded={course.cancelled}
      onPress={() => navigation.navigate('Course', { id: course.id })}
      lines={[rhythm && starts]}
    >
      <Text type="small" color={COLORS.quiet}>
        {t('sessionsCount', { count: course.sessionsCount })}
      </Text>
      <CardFacts listing={course} hidesSeats={hasSeat && course.startAt <= now} />
      {hasSeat && <Chip icon={CircleCheck} tone="good" label={t('enrolled')} />}
      {waitlistPos && !course.cancelled ? (
        <Chip icon={Hourglass} tone="waiting" label={t('waitlisted', { position: waitlistPos })} />
      ) : null}
      {hasSeat && <CourseProgress sessions={course.sessions} />}
    </PicturedCard>
  );
}
