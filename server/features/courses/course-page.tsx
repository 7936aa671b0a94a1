import type { FastifyRequest } from 'fastify';
import type { ReactElement, ReactNode } from 'react';

import { type Course, type FullCourse, isCourseOver } from '@contract/courses';
import type { Instant } from '@contract/dates';
import type { Meeting } from '@contract/listings';
import { isUpcoming } from '@contract/schedule';

import { CopyLink } from '../../backoffice/copy';
import { Confirm, Form } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { Fullness, List, Section, Tag, type Tone } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import { Tabs } from '../../backoffice/tabs';
import { showSpan, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { heldCashNotice } from '../cash/held';
import { showFee } from '../listings/form';
import { Summary } from '../listings/summary';
import { ReasonFields } from '../listings/telling-forms';
import { tellingTabs } from '../listings/telling-sections';
import { attendanceSection } from './attendance-section';
import { listStudents, type Student } from './enrollments';
import { CourseForm } from './form';
import { courseFacts } from './read-form';
import { getFullCourse } from './service';
import { countWaiting } from './waitlist';

export const COURSES = { label: 'Courses', href: '/staff/courses' };

const STATUS_TONES: Record<Course['status'], Tone> = {
  Open: 'good',
  Full: 'waiting',
  Closed: 'plain',
};

export function CourseTags({
  course,
  now,
  isOver,
}: {
  course: Course;
  now: Instant;
  isOver: boolean;
}): ReactElement {
  const status = (): ReactElement => {
    if (course.cancelled) return <Tag tone="danger">Cancelled</Tag>;
    if (isOver) return <Tag tone="plain">Over</Tag>;
    if (course.startAt <= now) return <Tag tone="good">Under way</Tag>;
    return <Tag tone={STATUS_TONES[course.status]}>{course.status}</Tag>;
  };
  return (
    <>
      {course.membersOnly && <Tag tone="plain">Members only</Tag>} {status()}
    </>
  );
}

/** Removing someone who waits is not the same as taking the seat that she has just been given. */
export function placeFacts({ status }: Pick<Student, 'status'>): Shown {
  return { status: { label: 'Her place', text: status } };
}

function StudentRow({
  student,
  note,
  children,
}: {
  student: Student;
  note?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <ContactRow contact={student} note={note}>
      {children}
      {student.completed ? (
        <Tag tone="good">Completed</Tag>
      ) : (
        <Confirm
          summary="Remove"
          action={`/staff/enrollments/${student.enrollmentId}/remove`}
          button="Yes, remove her"
          shown={placeFacts(student)}
        />
      )}
    </ContactRow>
  );
}

function Enrolled({ students, zone }: { students: Student[]; zone: string }): ReactElement {
  return (
    <Section title="Enrolled">
      <List empty="Nobody is enrolled.">
        {students.map((student) => (
          <StudentRow
            key={student.enrollmentId}
            student={student}
            note={student.promotedAt ? `Promoted ${showTime(student.promotedAt, zone)}` : undefined}
          />
        ))}
      </List>
    </Section>
  );
}

function Waitlist({
  students,
  firstPosition,
  course,
}: {
  course: Course;
  students: Student[];
  firstPosition: number;
}): ReactElement {
  return (
    <Section title="Waitlist">
      <List empty="Nobody is waiting.">
        {students.map((student, index) => (
          <StudentRow
            key={student.enrollmentId}
            student={student}
            note={`Position ${firstPosition + index}`}
          >
            {!course.cancelled && course.enrolledCount < course.capacity && (
              <Form
                action={`/staff/courses/${course.id}/enrollments`}
                button="Give her a seat"
                tone="outline"
              >
                <input type="hidden" name="profileId" value={student.profileId} />
              </Form>
            )}
          </StudentRow>
        ))}
      </List>
    </Section>
  );
}

export function sessionFacts(session: Meeting, zone: string): Shown {
  return { session: { label: 'Session', text: `${showSpan(session, zone)}, ${session.venue}` } };
}

function Sessions({
  course,
  zone,
  now,
}: {
  course: FullCourse;
  zone: string;
  now: Instant;
}): ReactElement {
  return (
    <Section title="Sessions">
      <ul className="rows">
        {course.sessions.map((session) => (
          <li key={session.id}>
            <div>
              {session.cancelled ? (
                showSpan(session, zone)
              ) : (
                <a href={`/staff/sessions/${session.id}/door`}>{showSpan(session, zone)}</a>
              )}
              <small>{session.venue}</small>
            </div>
            {session.cancelled ? (
              <Tag tone="danger">Cancelled</Tag>
            ) : (
              isUpcoming(session, now) &&
              course.sessionsCount > 1 && (
                <Confirm
                  summary="Cancel session"
                  action={`/staff/sessions/${session.id}/cancel`}
                  button="Yes, cancel this session"
                  shown={sessionFacts(session, zone)}
                >
                  <ReasonFields toTell={course.enrolledCount} />
                </Confirm>
              )
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}

export async function coursePage(
  ctx: Context,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const { charity, db } = ctx;
  const query = readListQuery(request);
  const course = await getFullCourse(db.read, id, ctx.now());
  const { rows, hasMore } = await readPage(query.page, (slice) => listStudents(db.read, id, slice));
  const enrolled = rows.filter(({ status }) => status === 'Enrolled');
  const waiting = rows.filter(({ status }) => status === 'Waitlisted');
  const waitingCount = await countWaiting(db.read, id);
  const firstPosition = await countWaiting(db.read, id, waiting[0]?.sequence ?? 0);
  const telling = await tellingTabs(ctx, { courseId: id }, course.enrolledCount, request);
  const attendance = await attendanceSection(ctx, course, request.returned);
  const isOver = isCourseOver(course, ctx.now());
  const shown = courseFacts(course, charity);
  const cash = await heldCashNotice(ctx, [id], 'this course');

  const actions = (
    <>
      {course.cancelled || (
        <a className="button outline" href={`/staff/courses/${id}/add`}>
          Enroll someone
        </a>
      )}
      <CopyLink link={`${ctx.publicUrl}/courses/${id}`} />
      <a className="button outline" href={`/staff/courses/new?copy=${id}`}>
        Copy
      </a>
      <a className="button outline" href={`/staff/courses/${id}/list.csv`}>
        Export
      </a>
      {course.cancelled || isOver || (
        <Confirm
          summary="Cancel this course"
          action={`/staff/courses/${id}/cancel`}
          button="Yes, cancel the course"
          shown={shown}
        >
          {cash}
          <ReasonFields toTell={course.enrolledCount + waitingCount} />
        </Confirm>
      )}
      {course.enrolledCount + waitingCount + telling.untold === 0 && (
        <Confirm
          summary="Delete"
          action={`/staff/courses/${id}/delete`}
          button="Yes, delete the course"
          shown={shown}
        >
          <p>This cannot be undone.</p>
        </Confirm>
      )}
    </>
  );
  const students = (
    <>
      {(enrolled.length > 0 || query.page === 1) && (
        <Enrolled students={enrolled} zone={charity.timeZone} />
      )}
      {(waiting.length > 0 || waitingCount === 0) && (
        <Waitlist students={waiting} firstPosition={firstPosition} course={course} />
      )}
      <Pager query={query} hasMore={hasMore} />
    </>
  );
  const edit = !course.cancelled && (
    <Section title="Edit">
      <CourseForm
        charity={charity}
        course={course}
        toTell={isOver ? 0 : course.enrolledCount + waitingCount}
      />
    </Section>
  );

  return (
    <Page
      title={course.title}
      back={COURSES}
      intro={<CourseTags course={course} now={ctx.now()} isOver={isOver} />}
      actions={actions}
    >
      {course.cancelled && cash}
      <Summary
        pictureId={course.pictureId}
        facts={{
          Starts: showTime(course.startAt, charity.timeZone),
          Sessions: course.sessionsCount,
          Enrolled: <Fullness taken={course.enrolledCount} of={course.capacity} />,
          Waiting: String(waitingCount),
          Fee: showFee(course.fee, charity),
          'Enrollment closes':
            course.enrollClosesAt < course.startAt &&
            showTime(course.enrollClosesAt, charity.timeZone),
        }}
      />
      <Tabs
        first={telling.first}
        tabs={[
          { id: 'people', name: 'Enrolled', content: students },
          { id: 'attendance', name: 'Attendance', content: attendance },
          ...telling.tabs,
          {
            id: 'dates',
            name: 'Sessions',
            content: <Sessions course={course} zone={charity.timeZone} now={ctx.now()} />,
          },
          { id: 'edit', name: 'Edit', content: edit },
        ]}
      />
    </Page>
  );
}
