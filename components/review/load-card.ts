import { extractLessonId, getById, getLesson } from '@/domain/curriculum';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import type { CardTemplate, Lesson } from '@/types/content';

export function loadCard(cardId: string): { card: CardTemplate; lesson: Lesson } {
  const lesson = getLesson(curriculum, extractLessonId(cardId));
  return { card: getById(loadLessonContent(lesson.id).cards, cardId), lesson };
}
