import { useLayoutEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { SceneBody } from '@/components/ui/scene-body';
import { Screen } from '@/components/ui/screen';
import { getCourse } from '@/domain/curriculum';
import { formatNumber } from '@/domain/format-count';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { fullScreenToggled } from '@/store/slices/celebrations';
import type { MajorMilestone } from '@/types/achievement';

import { CourseResults } from './course-results';
import { Emblem } from './emblem';
import { LevelCard } from './level-card';
import { StreakWeek } from './streak-week';

interface CelebrationContent {
  emblem: ReactNode;
  title: string;
  message: string;
  details: ReactNode;
}

function getCelebrationContent(milestone: MajorMilestone): CelebrationContent {
  switch (milestone.kind) {
    case 'streak':
      return {
        emblem: <Emblem icon="flame" label={formatNumber(milestone.dayCount)} />,
        title: `${formatNumber(milestone.dayCount)} days in a row!`,
        message: 'A little every day is how it sticks.',
        details: <StreakWeek title="This week" />,
      };
    case 'level':
      return {
        emblem: <Emblem icon="star" label={formatNumber(milestone.level)} />,
        title: 'Level up!',
        message: `You reached level ${milestone.level}`,
        details: <LevelCard />,
      };
    case 'course':
      return {
        emblem: <Emblem icon="trophy" label="100%" />,
        title: 'Course complete!',
        message: getCourse(curriculum, milestone.courseId).title,
        details: <CourseResults courseId={milestone.courseId} />,
      };
  }
}

interface CelebrationSequenceProps {
  milestones: MajorMilestone[];
  /** Selects the scene. */
  courseId: string;
  onFinish: () => void;
}

/** One full screen for each of `milestones`, in turn. */
export function CelebrationSequence({
  milestones,
  courseId,
  onFinish,
}: CelebrationSequenceProps): ReactNode {
  const dispatch = useAppDispatch();
  const [milestoneIndex, setMilestoneIndex] = useState(0);
  const content = milestones.map(getCelebrationContent)[milestoneIndex];
  useAnnouncement(content ? `${content.title} ${content.message}` : null);
  useLayoutEffect(() => {
    dispatch(fullScreenToggled(true));
    return () => {
      dispatch(fullScreenToggled(false));
    };
  }, [dispatch]);
  if (!content) return null;

  const isLast = milestoneIndex === milestones.length - 1;
  return (
    <Screen key={milestoneIndex}>
      <SceneBody
        courseId={courseId}
        pose="happy"
        title={content.title}
        message={content.message}
        skyContent={content.emblem}
      >
        {content.details}
      </SceneBody>
      <Footer color="background">
        <Button
          label="Keep going"
          tone="reward"
          onPress={isLast ? onFinish : () => setMilestoneIndex(milestoneIndex + 1)}
        />
      </Footer>
    </Screen>
  );
}
