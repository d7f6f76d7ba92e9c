import { useState, type ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { FeatureList, type Feature } from '@/components/ui/feature-list';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { SceneBody } from '@/components/ui/scene-body';
import { Screen } from '@/components/ui/screen';
import { drawDrillItemIds, listDrillLessons } from '@/domain/practice/drill';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum, loadDrillFormats } from '@/services/curriculum';
import { selectAnswers, selectSkills } from '@/store/practice-selectors';
import { selectLessonToContinue, selectProgressOverview, selectToday } from '@/store/selectors';
import type { ScreenProps } from '@/types/navigation';

import { PracticeSession } from './practice-session';
import { RecordedItem } from './recorded-item';
import { SessionSummary } from './session-summary';

const DRILL_FEATURES: Feature[] = [
  {
    icon: 'dumbbell',
    title: 'Two minutes, one thumb',
    description: 'Eight questions, with no typing',
  },
  { icon: 'target', title: 'Picked for you', description: 'More of what you find hard' },
];

export function DrillScreen({ route, navigation }: ScreenProps<'Drill'>): ReactNode {
  const progress = useAppSelector(selectProgressOverview);
  const answers = useAppSelector(selectAnswers);
  const skills = useAppSelector(selectSkills);
  const today = useAppSelector(selectToday);
  const [itemIds] = useState(() => {
    const lessons = listDrillLessons(curriculum, progress, route.params?.moduleId);
    return drawDrillItemIds({ lessons, formats: loadDrillFormats(), answers, skills, today });
  });

  if (itemIds.length === 0) return <EmptyDrill />;
  return (
    <Screen>
      <PracticeSession
        name="Drill"
        itemIds={itemIds}
        renderItem={(props) => <RecordedItem {...props} />}
        renderSummary={(results) => (
          <SessionSummary
            title="Drill complete!"
            results={results}
            action={
              <Button label="One more" onPress={() => navigation.replace('Drill', route.params)} />
            }
          />
        )}
      />
    </Screen>
  );
}

function EmptyDrill(): ReactNode {
  const navigation = useAppNavigation();
  const courseId = useCurrentCourseId();
  const lesson = useAppSelector(selectLessonToContinue);
  return (
    <Screen>
      <Header title="Drill" leading={<BackButton />} trailing={<SearchButton />} />
      <SceneBody
        courseId={courseId}
        pose="idle"
        hasHeader
        title="One lesson first"
        message="Drills ask about the lessons you’ve finished."
      >
        <FeatureList features={DRILL_FEATURES} />
      </SceneBody>
      {lesson && (
        <Footer color="background">
          <Button
            label="Start a lesson"
            tone="primary"
            onPress={() => navigation.replace('Lesson', { lessonId: lesson.id })}
          />
        </Footer>
      )}
    </Screen>
  );
}
