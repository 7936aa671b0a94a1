import type { Reader } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { Subject } from '../listings/news';

export const getCourseRow = rowById('courses');

export async function courseSubject(db: Reader, id: string): Promise<Subject> {
  const { title, endAt } = await getCourseRow(db, id);
  return { ref: { courseId: id }, title, endAt };
}
