import { type ReactElement, use } from 'react';

import type { FullCourse } from '@contract/courses';

import { Hidden, Input, TextArea } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { CurrentForm } from '../../backoffice/form-state';
import type { CharitySettings } from '../../platform/settings';
import { SeatFields, TitleFields } from '../listings/form';
import { WhoWillBeTold } from '../listings/telling-forms';
import { courseFacts, MAX_PREREQUISITES, sessionRows, wantsMoreSessions } from './read-form';

const ROWS_ADDED = 3;

function SessionRows(): ReactElement[] {
  const { values } = use(CurrentForm);
  const typed = sessionRows(values).length;
  const rows = typed + (typed === 0 || wantsMoreSessions(values) ? ROWS_ADDED : 0);
  return Array.from({ length: rows }, (_, index) => (
    <div className="grid" key={index}>
      <Hidden name="sessionId" index={index} />
      <Input
        name="sessionStartAt"
        index={index}
        label={`Session ${index + 1} starts`}
        type="datetime-local"
      />
      <Input
        name="sessionEndAt"
        index={index}
        label={`Session ${index + 1} ends`}
        type="datetime-local"
      />
      <Input name="sessionVenue" index={index} label={`Session ${index + 1} venue`} />
    </div>
  ));
}

export function CourseForm(props: {
  charity: CharitySettings;
  course?: FullCourse;
  toTell?: number;
}): ReactElement {
  const { charity, course } = props;
  const action = course ? `/staff/courses/${course.id}` : '/staff/courses';
  return (
    <Form
      action={action}
      button={course ? 'Save changes' : 'Publish'}
      shown={course && courseFacts(course, charity)}
      otherButtons={
        <button
          className="outline"
          name="moreSessions"
          value="on"
          formAction={`${action}#sessions`}
          formNoValidate
        >
          Add more sessions
        </button>
      }
    >
      <TitleFields />
      <TextArea
        name="prerequisites"
        label="Prerequisites"
        rows={2}
        hint={`Leave empty if there are none. Up to ${MAX_PREREQUISITES} characters.`}
      />
      <SeatFields currency={charity.currency} />
      <Input
        name="enrollClosesAt"
        label="Enrollment closes"
        type="datetime-local"
        hint="Leave empty to close when the first session starts. Unless you change it, it moves with that session."
      />
      <p id="sessions">Times are in {charity.timeZone}. To remove a session, empty its fields.</p>
      <SessionRows />
      <WhoWillBeTold count={props.toTell ?? 0} />
    </Form>
  );
}
