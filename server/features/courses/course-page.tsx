import type { ReactElement } from 'react';

import type { Course } from '@contract/courses';

import { Confirm } from '../../backoffice/form-parts';
import type { FormState } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Facts, List, Section, Tag, type Tone } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { ContactRow } from '../accounts/contact-row';
import { showFee } from '../listings/form';
import { listStudents, type Student } from './enrollments';
import { CourseForm, courseValues } from './form';
import { getCourse, listSessions } from './service';

const STATUS_TONES: Record<Course['status'], Tone> = {
  Open: 'good',
  Full: 'waiting',
  Closed: 'plain',
};

export function CourseTags({ course }: { course: Course }): ReactElement {
  return (
    <>
      {course.membersOnly && <Tag tone="plain">Members only</Tag>}{' '}
      <Tag tone={STATUS_TONES[course.status]}>{course.status}</Tag>
    </>
  );
}

function StudentRow({ student, note }: { student: Student; note?: string }): ReactElement {
  return (
    <ContactRow contact={student} note={note}>
      <Confirm
        summary="Remove"
        action={`/staff/enrollments/${student.enrollmentId}/remove`}
        button="Yes, remove her"
      />
    </ContactRow>
  );
}

function Students({ students, zone }: { students: Student[]; zone: string }): ReactElement {
  const enrolled = students.filter(({ status }) => status === 'Enrolled');
  const waiting = students.filter(({ status }) => status === 'Waitlisted');
  return (
    <>
      <Section title="Enrolled">
        {enrolled.some(({ promotedAt }) => promotedAt) && (
          <p className="notice waiting">The app sends no notice. Tell anyone who was promoted.</p>
        )}
        <List empty="Nobody is enrolled.">
          {enrolled.map((student) => (
            <StudentRow
              key={student.enrollmentId}
              student={student}
              note={
                student.promotedAt ? `Promoted ${showTime(student.promotedAt, zone)}` : undefined
              }
            />
          ))}
        </List>
      </Section>
      <Section title="Waitlist">
        <List empty="Nobody is waiting.">
          {waiting.map((student, index) => (
            <StudentRow
              key={student.enrollmentId}
              student={student}
              note={`Position ${index + 1}`}
            />
          ))}
        </List>
      </Section>
    </>
  );
}

export async function coursePage(ctx: Context, id: string, form: FormState): Promise<ReactElement> {
  const { charity } = ctx;
  const course = await getCourse(ctx.db.read, id, ctx.now());
  const students = await listStudents(ctx.db.read, id);
  const wasEdited = Object.keys(form.values).length > 0;
  const values = wasEdited
    ? form.values
    : courseValues(course, await listSessions(ctx.db.read, { courseId: id }), charity.timeZone);
  return (
    <Page title={course.title} intro={<CourseTags course={course} />} form={{ ...form, values }}>
      {wasEdited || (
        <>
          <Section title="Details">
            <Facts
              facts={{
                Starts: showTime(course.startAt, charity.timeZone),
                Sessions: course.sessionsCount,
                Enrolled: `${course.enrolledCount} of ${course.capacity}`,
                Fee: showFee(course.fee, charity),
                'Enrollment closes': showTime(course.enrollClosesAt, charity.timeZone),
              }}
            />
          </Section>
          <Students students={students} zone={charity.timeZone} />
        </>
      )}
      <Section title="Edit">
        <CourseForm charity={charity} course={course} />
      </Section>
      {students.length === 0 && (
        <Confirm
          summary="Delete this course"
          action={`/staff/courses/${id}/delete`}
          button="Yes, delete the course"
        >
          <p>This cannot be undone.</p>
        </Confirm>
      )}
    </Page>
  );
}
