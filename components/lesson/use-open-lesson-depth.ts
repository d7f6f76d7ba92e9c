import { CommonActions, useNavigationState } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { useEffect } from 'react';

import type { ScreenProps } from '@/types/navigation';

function isLessonRoute(route: object, lessonId: string): boolean {
  return isMatch(route, { name: 'Lesson', params: { lessonId } });
}

/**
 * Keeps one working copy of a lesson in the stack. For a link to a step, returns how many screens
 * lower the lesson is open already, or 0. Resuming the lesson removes its other copies instead.
 */
export function useOpenLessonDepth({ route, navigation }: ScreenProps<'Lesson'>): number {
  const { lessonId, stepId } = route.params;
  const depth = useNavigationState(({ routes }) => {
    const ownIndex = routes.findIndex(({ key }) => key === route.key);
    return Math.max(0, ownIndex - routes.findIndex((other) => isLessonRoute(other, lessonId)));
  });

  const shouldRemoveCopies = depth > 0 && stepId === undefined;
  useEffect(() => {
    if (!shouldRemoveCopies) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        (other) => other.key === route.key || !isLessonRoute(other, lessonId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [shouldRemoveCopies, navigation, route.key, lessonId]);

  return shouldRemoveCopies ? 0 : depth;
}
