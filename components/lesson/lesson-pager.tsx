import { Activity, type ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { getAttempt } from '@/domain/progress/lesson-progress';
import { useAppSelector } from '@/hooks/use-store';
import { loadLessonContent } from '@/services/curriculum';
import { selectLessonProgress } from '@/store/selectors';
import type { Lesson, Step } from '@/types/content';
import type { LessonProgress } from '@/types/learner';

import { LessonStep } from './lesson-step';
import { useLessonPaging } from './use-lesson-paging';

/** Typing must render no second step, and a project's exercise starts from the code of the last. */
function canPrerender(nextStep: Step, step: Step, progress: LessonProgress): boolean {
  if (step.kind !== 'exercise') return true;
  return getAttempt(progress, step.id).passed && nextStep.kind !== 'exercise';
}

/** Shows the current step, and renders the next one while the learner reads. */
export function LessonPager({ lesson, stepId }: { lesson: Lesson; stepId?: string }): ReactNode {
  const progress = useAppSelector((state) => selectLessonProgress(state, lesson.id));
  const { stepIndex, isRedirected, goToStep } = useLessonPaging(lesson, progress, stepId);
  const [step, nextStep] = loadLessonContent(lesson.id).steps.slice(stepIndex);
  if (!step) throw new Error(`No step at stepIndex ${stepIndex} of lessonId "${lesson.id}"`);

  const pages = nextStep && canPrerender(nextStep, step, progress) ? [step, nextStep] : [step];
  return pages.map((page, offset) => (
    <Activity key={page.id} mode={page === step ? 'visible' : 'hidden'}>
      <Column aria-hidden={page !== step} gap="none" isFlexible>
        <LessonStep
          lesson={lesson}
          step={page}
          stepIndex={stepIndex + offset}
          progress={progress}
          isRedirected={isRedirected}
          onGoToStep={goToStep}
        />
      </Column>
    </Activity>
  ));
}
