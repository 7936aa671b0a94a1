import { useNow } from '@/device/clock';
import { useOnline } from '@/device/status';
import type { PagedRemote, Remote } from '@/types/remote';
import {
  type CourseDetail,
  type Enrollment,
  isCourseOver,
  type ListedCourse,
} from '@contract/courses';
import type { Places } from '@contract/schedule';

import { api } from './client';
import { sharedKey } from './keys';
import { inOrder, useListing, useListings, usePlaceWrite } from './listings';
import type { Write } from './queries';
import { replacePlace, useSchedule } from './schedule';

/** Each comes with its sessions, so that it opens whole offline. Her own stand in for a list that cannot be had. */
export function useCourses(): PagedRemote<ListedCourse> {
  const list = useListings<ListedCourse>('course', sharedKey('courses'), () => ({
    with: 'sessions',
  }));
  const [now, isOnline, { places }] = [useNow(), useOnline(), useSchedule()];
  const notOver = (courses: ListedCourse[]): ListedCourse[] =>
    courses.filter((course) => !isCourseOver(course, now));
  if (list.data) return { ...list, data: notOver(list.data) };
  const hers = notOver(inOrder([places.courses]));
  return { ...list, data: hers.length > 0 && (list.error || !isOnline) ? hers : undefined };
}

export function useCourse(id: string): Remote<ListedCourse> {
  return useListing('course', id);
}

export function courseIn({ courses }: Places, courseId: string): CourseDetail | undefined {
  return courses.find(({ id }) => id === courseId);
}

export function enrollmentIn(places: Places, courseId: string): Enrollment | undefined {
  return courseIn(places, courseId)?.myEnrollment ?? undefined;
}

/** Takes the version that she agreed to. */
export function useEnroll(course: ListedCourse): Write<number> {
  const { id, sessions = [] } = course;
  return usePlaceWrite('course', id, async (version: number) => {
    const { data: myEnrollment } = await api.post<Enrollment>(`/courses/${id}/enrollments`, {
      version,
    });
    replacePlace(id, { courses: [{ ...course, sessions, myEnrollment }] });
  });
}

export function useWithdraw(courseId: string): Write<Enrollment> {
  return usePlaceWrite('course', courseId, async ({ id }: Enrollment) => {
    await api.delete(`/enrollments/${id}`);
    replacePlace(courseId);
  });
}
