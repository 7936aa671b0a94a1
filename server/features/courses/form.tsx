import { type ReactElement, use } from 'react';

import type { FullCourse } from '@contract/courses';
import { dateInZone } from '@contract/dates';

import { Hidden, Input, TextArea } from '../../backoffice/fields';
import { Form, RedrawButton } from '../../backoffice/form';
import { CurrentForm, type FormValues } from '../../backoffice/form-state';
import type { CharitySettings } from '../../platform/settings';
import { PictureFields, SeatFields } from '../listings/form';
import { WhoWillBeTold } from '../listings/telling-forms';
import { ShowDaysButton, WeeklyFields } from '../listings/weekly-fields';
import { TitleFields, TranslationFields } from '../listings/words';
import { courseFacts, MAX_PREREQUISITES, sessionRows, wantsMoreSessions } from './read-form';

const ROWS_ADDED = 3;

function SessionRows(): ReactElement[] {
  const { values } = use(CurrentForm);
  const typed = sessionRows(values).length;
  const rows = Math.max(typed, 1) + (wantsMoreSessions(values) ? ROWS_ADDED : 0);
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

interface Props {
  charity: CharitySettings;
  initial?: FormValues;
  course?: FullCourse;
  toTell?: number;
}

export function CourseForm({ charity, initial, course, toTell = 0 }: Props): ReactElement {
  const action = course ? `/staff/courses/${course.id}` : '/staff/courses';
  return (
    <Form
      action={action}
      button={course ? 'Save changes' : 'Publish'}
      shown={course && courseFacts(course, charity)}
      initial={initial}
      otherButtons={<ShowDaysButton action={action} />}
      hasFile
    >
      <TitleFields />
      <TextArea
        name="prerequisites"
        label="Prerequisites"
        rows={2}
        hint={`Leave empty if there are none. Up to ${MAX_PREREQUISITES} characters.`}
      />
      <p id="sessions" className="quiet">
        Times are in {charity.timeZone}. To remove a session, empty its fields.
      </p>
      <SessionRows />
      <p>
        {/* Enter presses a form's first button, which must be one that saves. */}
        <button className="for-enter" tabIndex={-1} aria-hidden />
        <RedrawButton action={action} name="moreSessions" anchor="sessions">
          Add more sessions
        </RedrawButton>
      </p>
      <WeeklyFields
        cancelledDays={course?.sessions
          .filter(({ cancelled }) => cancelled)
          .map(({ startAt }) => dateInZone(startAt, charity.timeZone))}
        zone={charity.timeZone}
        hint="Repeats the last week of sessions above. Leave empty to add none."
      />
      <SeatFields currency={charity.currency} />
      <Input
        name="enrollClosesAt"
        label="Enrollment closes"
        type="datetime-local"
        hint="Leave empty to close when the first session starts. Unless you change it, it moves with that session."
      />
      <PictureFields />
      <TranslationFields />
      <WhoWillBeTold toTell={toTell} />
    </Form>
  );
}
