import { shallowEqual } from 'react-redux';

import { getCourseLessons } from '@/domain/curriculum';
import { calculateCompletion, type Completion } from '@/domain/progress/unlocking';
import { curriculum } from '@/services/curriculum';

import { useAppSelector } from './use-store';

export function useCourseCompletion(courseId: string): Completion {
  const lessons = getCourseLessons(curriculum, courseId);
  return useAppSelector((state) => calculateCompletion(lessons, state.progress), shallowEqual);
}
