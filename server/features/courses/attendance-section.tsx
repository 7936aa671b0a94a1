import type { ReactElement } from 'react';

import type { Attendance } from '@contract/attendance';
import type { FullCourse } from '@contract/courses';

import { Form } from '../../backoffice/form';
import { allValues, type ReturnedForm } from '../../backoffice/form-state';
import { Section, Tag, WideTable } from '../../backoffice/parts';
import { inZone } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { hasLastSessionBegun, listClass, listMarks, SHARE_TO_COMPLETE } from './attendance';

const SIGNS = {
  Attended: ['✓', 'Here'],
  NoShow: ['✗', 'Absent'],
  unmarked: ['·', 'Unmarked'],
} as const;

function Sign({ attendance }: { attendance: Attendance | undefined }): ReactElement {
  const [sign, label] = SIGNS[attendance ?? 'unmarked'];
  return (
    <td className={`sign ${label}`}>
      <span role="img" aria-label={label}>
        {sign}
      </span>
    </td>
  );
}

/** False before the course has begun. */
export async function attendanceSection(
  ctx: Context,
  course: FullCourse,
  returned: ReturnedForm | null,
): Promise<ReactElement | false> {
  const held = course.sessions.filter(
    ({ cancelled, startAt }) => !cancelled && startAt <= ctx.now(),
  );
  const students = held.length > 0 ? await listClass(ctx.db.read, course.id) : [];
  if (students.length === 0) return false;
  const marks = await listMarks(ctx.db.read, course.id);
  const byPlace = new Map(
    marks.map((mark) => [`${mark.sessionId} ${mark.enrollmentId}`, mark.attendance]),
  );
  const taken = held.filter(({ id }) => marks.some(({ sessionId }) => sessionId === id)).length;
  const isEnding = hasLastSessionBegun(course, ctx.now());
  const action = `/staff/courses/${course.id}/complete`;
  const lines = students.map((student) => {
    const hers = held.map(({ id }) => byPlace.get(`${id} ${student.id}`));
    const attended = hers.filter((mark) => mark === 'Attended').length;
    const isSuggested = isEnding && taken > 0 && attended >= taken * SHARE_TO_COMPLETE;
    const isTicked =
      returned?.action === action
        ? allValues(returned.values, 'enrollmentId').includes(student.id)
        : isSuggested;
    return { ...student, enrollmentId: student.id, hers, attended, isTicked };
  });
  const [graduates, others] = [
    lines.filter(({ completed }) => completed),
    lines.filter(({ completed, status }) => !completed && status === 'Enrolled'),
  ];

  return (
    <>
      <Section title="Attendance">
        <WideTable label="Attendance by session">
          <thead>
            <tr>
              <th scope="col">Name</th>
              <th scope="col">Came</th>
              {held.map(({ id, startAt }) => (
                <th key={id} scope="col">
                  <a href={`/staff/sessions/${id}/door`}>
                    {inZone(startAt, ctx.charity.timeZone).toFormat('d LLL')}
                  </a>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {lines.map(({ enrollmentId, fullName, status, attended, hers }) => (
              <tr key={enrollmentId}>
                <th scope="row">
                  {fullName} {status !== 'Enrolled' && <Tag tone="plain">Left</Tag>}
                </th>
                <td>{`${attended} of ${taken}`}</td>
                {hers.map((mark, index) => (
                  <Sign key={index} attendance={mark} />
                ))}
              </tr>
            ))}
          </tbody>
        </WideTable>
        <p className="quiet">
          A date opens that day’s door list. A session where nobody was marked does not count.
        </p>
      </Section>
      {graduates.length > 0 && (
        <Section title="Completed">
          <p>
            <a className="button" href={`/staff/courses/${course.id}/certificates`}>
              Print certificates
            </a>
          </p>
          <ul className="rows">
            {graduates.map(({ enrollmentId, fullName }) => (
              <li key={enrollmentId} className="compact">
                <div>{fullName}</div>
                <Form
                  action={`/staff/enrollments/${enrollmentId}/uncomplete`}
                  button="Take back"
                  tone="outline"
                />
              </li>
            ))}
          </ul>
        </Section>
      )}
      {others.length > 0 && !course.cancelled && (
        <Section title="Who has completed it?">
          <Form action={action} button="Confirm those ticked">
            <p className="quiet">
              {isEnding
                ? 'Ticked: whoever'
                : 'Once the last session has begun, this suggests whoever'}{' '}
              came to three quarters of the sessions. You decide.
            </p>
            {others.map(({ enrollmentId, fullName, attended, isTicked }) => (
              <label key={enrollmentId} className="radio checkbox">
                <input
                  type="checkbox"
                  name="enrollmentId"
                  value={enrollmentId}
                  defaultChecked={isTicked}
                />
                {`${fullName}, ${attended} of ${taken}`}
              </label>
            ))}
          </Form>
        </Section>
      )}
    </>
  );
}
