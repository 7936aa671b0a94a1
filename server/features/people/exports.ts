import type { FastifyInstance } from 'fastify';

import type { PlainDate } from '@contract/dates';

import { sendDownload } from '../../backoffice/downloads';
import { readListQuery } from '../../backoffice/lists';
import { type Context, today } from '../../platform/context';
import { type CsvRow, toCsv } from '../../platform/csv';
import type { Reader } from '../../platform/db/database';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { getProfileRow } from '../accounts/service';
import { getActivityRow } from '../activities/service';
import { getCourseRow } from '../courses/subject';
import { PERSON_FIELDS } from './fields';
import { herData } from './her-data';
import { activityCsv, courseCsv } from './list-exports';
import { everyoneIn, type PeopleView, viewNamed } from './views';

export function peopleCsv(
  db: Reader,
  view: PeopleView,
  day: PlainDate,
  options?: { forExcel: boolean },
): AsyncIterable<string> {
  async function* rows(): AsyncGenerator<CsvRow[]> {
    for await (const people of everyoneIn(db, view, day))
      yield people.map((person) => PERSON_FIELDS.map((field) => person[field]));
  }
  return toCsv(PERSON_FIELDS, rows(), options);
}

export function exportPages(staff: FastifyInstance, ctx: Context): void {
  const db = ctx.db.read;

  staff.get('/people.csv', (request, reply) => {
    const view = viewNamed(readListQuery(request).view);
    const content = peopleCsv(db, view, today(ctx));
    return sendDownload(ctx, reply, {
      action: 'people.export',
      name: view || 'people',
      type: 'csv',
      content,
    });
  });

  staff.get<ById>('/activities/:id/list.csv', async ({ params }, reply) => {
    const { id } = await getActivityRow(db, params.id);
    return sendDownload(ctx, reply, {
      action: 'activity.export',
      recordId: id,
      name: 'activity',
      type: 'csv',
      content: await activityCsv(ctx, id),
    });
  });

  staff.get<ById>('/courses/:id/list.csv', async ({ params }, reply) => {
    const { id } = await getCourseRow(db, params.id);
    return sendDownload(ctx, reply, {
      action: 'course.export',
      recordId: id,
      name: 'course',
      type: 'csv',
      content: await courseCsv(ctx, id),
    });
  });

  staff.get<ById>('/people/:id/data', CASEWORKER, async (request, reply) => {
    const { id } = request.params;
    const copy = readListQuery(request).view === 'hers' ? 'hers' : 'whole';
    // Once the download has begun, it is too late to say that there is nobody.
    await getProfileRow(ctx.db.read, id);
    return sendDownload(ctx, reply, {
      action: copy === 'hers' ? 'person.copy' : 'person.export',
      recordId: id,
      profileId: id,
      name: copy === 'hers' ? 'personal-data' : 'whole-record',
      type: 'html',
      content: herData(ctx, id, copy),
    });
  });
}
