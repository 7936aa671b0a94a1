import type { Reader } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { Subject } from '../listings/news';
import { presentationOf } from '../listings/words';

export const getCourseRow = rowById('courses');

export async function courseSubject(db: Reader, id: string): Promise<Subject> {
  const row = await getCourseRow(db, id);
  return {
    ref: { courseId: id },
    title: row.title,
    translations: presentationOf(row).translations,
    endAt: row.endAt,
  };
}
