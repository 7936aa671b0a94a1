import { now } from '@/device/clock';
import type { PagedRemote, Remote } from '@/types/remote';
import { type Enrollment, isCourseOver, type ListedCourse } from '@contract/courses';
import type { Places } from '@contract/schedule';

import { api } from './client';
import { sharedKey } from './keys';
import { useListing, useListings, usePlaceWrite } from './listings';
import type { Write } from './queries';
import { replacePlace } from './schedule';

/** Each comes with its sessions, so that it opens whole offline. */
export function useCourses(): PagedRemote<ListedCourse> {
  const list = useListings<ListedCourse>('course', sharedKey('courses'), () => ({
    with: 'sessions',
  }));
  return { ...list, data: list.data?.filter((course) => !isCourseOver(course, now())) };
}

export function useCourse(id: string): Remote<ListedCourse> {
  return useListing('course', id);
}

export function enrollmentIn({ courses }: Places, courseId: string): Enrollment | undefined {
  return courses.find(({ id }) => id === courseId)?.myEnrollment ?? undefined;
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
