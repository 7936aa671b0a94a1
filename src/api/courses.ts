import { useMutation } from '@tanstack/react-query';

import type { PagedRemote, Remote } from '@/types/remote';
import type { Course, CourseDetail, Enrollment } from '@contract/courses';

import { api } from './client';
import { ownKey, sharedKey } from './keys';
import { refetch, updateCached, useDetailQuery, usePagedQuery, type Write } from './queries';
import { replaceInSchedule } from './schedule';

/** A course known only from the list lacks `sessions` and `myEnrollment`. */
export type KnownCourse = Course & Partial<CourseDetail>;

export function useCourses(): PagedRemote<Course> {
  return usePagedQuery(sharedKey('courses'), '/courses');
}

export function useCourse(id: string): Remote<KnownCourse> {
  return useDetailQuery<Course, CourseDetail>('course', ['courses'], '/courses', id);
}

function recordEnrollment(course: KnownCourse, myEnrollment: Enrollment | null): void {
  const { id, title, sessions = [] } = course;
  updateCached(ownKey('course', id), () => ({ ...course, myEnrollment }));
  replaceInSchedule(
    (item) => item.courseId === id,
    (myEnrollment?.status === 'Enrolled' ? sessions : []).map((session) => ({
      ...session,
      kind: 'CourseSession',
      title,
      cancelledByOrganiser: false,
    })),
  );
}

function refetchAround({ id }: Course): void {
  refetch(ownKey('course', id), ownKey('schedule'));
}

export function useEnroll(course: KnownCourse): Write<void> {
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.post<Enrollment>(`/courses/${course.id}/enrollments`);
      recordEnrollment(course, data);
    },
    onSettled: () => refetchAround(course),
  });
}

export function useWithdraw(course: KnownCourse): Write<void> {
  return useMutation({
    mutationFn: async () => {
      await api.delete(`/enrollments/${course.myEnrollment?.id}`);
      recordEnrollment(course, null);
    },
    onSettled: () => refetchAround(course),
  });
}
