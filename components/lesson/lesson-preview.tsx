import { useState, type ReactNode } from 'react';

import { RequirementChecklist } from '@/components/exercise/requirement-checklist';
import { CodeCard } from '@/components/markdown/code-card';
import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { QuestionPreview } from '@/components/quiz/question';
import { Header } from '@/components/ui/header';
import { getStepIndex, isGradedStep } from '@/domain/progress/lesson-progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { loadLessonContent } from '@/services/curriculum';
import type { Lesson } from '@/types/content';

import { ReadingView } from './reading-view';

interface LessonPreviewProps {
  lesson: Lesson;
  stepId?: string;
  /** Says why the lesson is read-only. */
  notice: ReactNode;
}

/** Shows the step `stepId`, and pages through the lesson's text and examples. It stores nothing. */
export function LessonPreview({ lesson, stepId, notice }: LessonPreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { steps } = loadLessonContent(lesson.id);
  const linkedStep = steps[getStepIndex(lesson, stepId ?? null)];
  const pages = steps.filter((step) => step === linkedStep || !isGradedStep(step));
  const [pageIndex, setPageIndex] = useState(pages.findIndex((step) => step === linkedStep));
  const step = pages[pageIndex];
  if (!step) throw new Error(`No step at pageIndex ${pageIndex} of lessonId "${lesson.id}"`);

  const isLastPage = pageIndex === pages.length - 1;
  return (
    <ReadingView
      key={step.id}
      step={step}
      host={{
        header: (
          <Header
            title="Preview"
            leading={<CloseButton label="Close preview" />}
            trailing={<SearchButton />}
          />
        ),
        notice,
        continueLabel: isLastPage ? 'Done' : 'Continue',
        onContinue: isLastPage ? navigation.goBack : () => setPageIndex(pageIndex + 1),
        onBack: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
      }}
    >
      {step.kind === 'quiz' && <QuestionPreview quiz={step} />}
      {step.kind === 'exercise' && step.starterCode.trim() !== '' && (
        <CodeCard code={step.starterCode} hasLineNumbers />
      )}
      {step.kind === 'exercise' && step.requirements && (
        <RequirementChecklist
          items={step.requirements.map((item) => ({ ...item, isMet: false }))}
        />
      )}
    </ReadingView>
  );
}
