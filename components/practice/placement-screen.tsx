import { useEffect, useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { QuizView } from '@/components/quiz/quiz-view';
import { Button } from '@/components/ui/button';
import { FeatureList, type Feature } from '@/components/ui/feature-list';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { SceneBody } from '@/components/ui/scene-body';
import { Screen } from '@/components/ui/screen';
import { drawPlacementItemIds, recommendCourse } from '@/domain/practice/placement';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppDispatch } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { settingsChanged } from '@/store/slices/settings';

import { PracticeSession, type ItemResult, type SessionItemProps } from './practice-session';

const PLACEMENT_FEATURES: Feature[] = [
  {
    icon: 'target',
    title: 'Ten questions',
    description: 'They get harder, so skip rather than guess',
  },
  { icon: 'signpost', title: 'Only a suggestion', description: 'Every course stays open to you' },
];

export function PlacementScreen(): ReactNode {
  const courseId = useCurrentCourseId();
  const [itemIds, setItemIds] = useState<string[] | null>(null);
  return (
    <Screen>
      {itemIds ? (
        <PracticeSession
          name="Placement"
          itemIds={itemIds}
          renderItem={(props) => <PlacementItem {...props} />}
          renderSummary={(results) => (
            <PlacementResult results={results} itemCount={itemIds.length} />
          )}
        />
      ) : (
        <>
          <Header title="Placement" leading={<BackButton />} />
          <SceneBody
            courseId={courseId}
            pose="thinking"
            hasHeader
            title="Where should you start?"
            message="Show what you know in about three minutes."
          >
            <FeatureList features={PLACEMENT_FEATURES} />
          </SceneBody>
          <Footer color="background">
            <Button
              label="Start"
              tone="primary"
              onPress={() => setItemIds(drawPlacementItemIds(curriculum))}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}

/** Its answer is not recorded: an item that was never taught is no mistake. */
function PlacementItem({ step, host, onResult }: SessionItemProps): ReactNode {
  return (
    step.kind === 'quiz' && (
      <QuizView
        step={step}
        attempt={{ passed: false }}
        xp={0}
        host={host}
        isSingleTry
        onAnswer={(isCorrect) => onResult({ itemId: step.id, isCorrect, xp: 0 })}
      />
    )
  );
}

function PlacementResult({
  results,
  itemCount,
}: {
  results: ItemResult[];
  itemCount: number;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const correctItemIds = results.filter(({ isCorrect }) => isCorrect).map(({ itemId }) => itemId);
  const { id: courseId, title, summary, order } = recommendCourse(curriculum, correctItemIds);
  const { icon } = useCourseAppearance(courseId);
  useAnnouncement(`Start with ${title}`);
  useEffect(() => {
    dispatch(settingsChanged({ recommendedCourseId: courseId }));
  }, [courseId, dispatch]);

  return (
    <>
      <SceneBody
        courseId={courseId}
        pose="happy"
        title={`Start with ${title}`}
        message={`You got ${correctItemIds.length} of ${itemCount} right.`}
      >
        <FeatureList
          features={[
            {
              icon,
              title: `Course ${order} of ${curriculum.courses.length}`,
              description: summary,
            },
          ]}
        />
      </SceneBody>
      <Footer color="background">
        <Row gap="sm">
          <Button label="Not now" onPress={navigation.goBack} />
          <Button
            label="See the course"
            tone="primary"
            isFlexible
            onPress={() => navigation.replace('CourseDetail', { courseId })}
          />
        </Row>
      </Footer>
    </>
  );
}
