import type { ReactNode } from 'react';

import { CodeCard } from '@/components/markdown/code-card';
import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { QuestionPreview } from '@/components/quiz/question';
import { StepContent } from '@/components/step/step-content';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen';
import { findAdjacentLesson, getCourse } from '@/domain/curriculum';
import { getStepIndex } from '@/domain/progress/lesson-progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import type { Lesson } from '@/types/content';

/** One step of a locked lesson, read-only. */
export function LockedPreview({ lesson, stepId }: { lesson: Lesson; stepId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const course = getCourse(curriculum, lesson.courseId);
  const step = loadLessonContent(lesson.id).steps[getStepIndex(lesson, stepId ?? null)];
  const previousLesson = findAdjacentLesson(curriculum, lesson, -1);
  return (
    <>
      <Header
        title="Preview"
        leading={<CloseButton label="Close preview" />}
        trailing={<SearchButton />}
      />
      <ScreenBody>
        <Notice
          tone="info"
          icon="lock-closed"
          message={`To unlock “${lesson.title}”, complete “${previousLesson?.title}” in ${course.title}.`}
        />
        {step && (
          <StepContent step={step}>
            {step.kind === 'quiz' && <QuestionPreview key={step.id} quiz={step} />}
            {step.kind === 'exercise' && step.starterCode.trim() !== '' && (
              <CodeCard code={step.starterCode} hasLineNumbers />
            )}
          </StepContent>
        )}
      </ScreenBody>
      <Footer>
        <Button
          label="See the course"
          tone="primary"
          onPress={() => navigation.popTo('CourseDetail', { courseId: course.id })}
        />
      </Footer>
    </>
  );
}
