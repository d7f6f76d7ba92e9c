import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CourseCard } from '@/components/courses/course-card';
import { Row } from '@/components/ui/layout';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { getCourse } from '@/domain/curriculum';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectLessonToContinue } from '@/store/selectors';

import { ContinueCard } from './continue-card';
import { DailyGoalCard, DueCardsCard } from './daily-cards';
import { HomeBanner } from './home-banner';
import { LevelCard } from './level-card';

export function HomeScreen(): ReactNode {
  const lesson = useAppSelector(selectLessonToContinue);
  return (
    <Screen>
      <ScreenBody banner={<HomeBanner />}>
        <ContinueCard />
        <Row style={styles.dailyCards}>
          <DailyGoalCard />
          <DueCardsCard />
        </Row>
        <LevelCard />
        {lesson && <CourseCard course={getCourse(curriculum, lesson.courseId)} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ dailyCards: { alignItems: 'stretch' } });
