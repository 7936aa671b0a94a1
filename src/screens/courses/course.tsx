import type { ReactElement } from 'react';

import { useCharity } from '@/api/charity';
import { useCourse } from '@/api/courses';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { BriefFact, Fact } from '@/components/fact';
import { Column, Row } from '@/components/layout';
import { ListingFacts } from '@/components/listing-facts';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { CancelledChip, CourseChip } from '@/components/status-chips';
import { Heading, Text } from '@/components/text';
import { BookOpen, CalendarDays, Check, Hourglass, MapPin } from '@/constants/icons';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import type { CourseSession } from '@contract/courses';

import { ListingUpdates } from '../notices/listing-updates';
import { EnrollmentActions } from './enrollment-actions';

function Sessions({ sessions }: { sessions: CourseSession[] }): ReactElement {
  const format = useFormat();
  return (
    <Card>
      {sessions.map((session) => (
        <Column key={session.id} gap="xxs">
          <Text type="strong">{format.span(session)}</Text>
          {session.cancelled ? (
            <Row>
              <CancelledChip />
            </Row>
          ) : (
            <BriefFact icon={MapPin}>{session.venue}</BriefFact>
          )}
        </Column>
      ))}
    </Card>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const charity = useCharity();
  const remote = useCourse(route.params.id);
  const known = remote.data;
  return (
    <Screen
      hasBack
      title={known?.title ?? t('course')}
      onRefresh={remote.refetch}
      footer={known && !known.cancelled && <EnrollmentActions course={known} />}
    >
      <Loaded remote={remote}>
        {(course) => (
          <>
            <ListingUpdates id={course.id} />
            <Row wrap gap="xs">
              <CourseChip course={course} />
              <Chip
                icon={BookOpen}
                tone="plain"
                label={t('sessionsCount', { count: course.sessionsCount })}
              />
            </Row>
            {course.description !== '' && <Text>{course.description}</Text>}
            <Card>
              <Fact icon={CalendarDays} label={t('starts')}>
                {format.dayAndTime(course.startAt)}
              </Fact>
              <Fact icon={Check} label={t('prerequisites')}>
                {course.prerequisites || t('noPrerequisites')}
              </Fact>
              <ListingFacts listing={course} currency={charity?.currency} />
              {course.enrollClosesAt < course.startAt && (
                <Fact icon={Hourglass} label={t('enrollBy')}>
                  {format.dayAndTime(course.enrollClosesAt)}
                </Fact>
              )}
            </Card>
            <Heading>{t('sessions')}</Heading>
            {course.sessions ? (
              <Sessions sessions={course.sessions} />
            ) : (
              <Loaded remote={{ ...remote, data: undefined }} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
