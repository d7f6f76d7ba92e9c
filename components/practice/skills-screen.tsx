import type { ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { GroupedList } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { LevelMeter } from '@/components/ui/level-meter';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import { findWeakestSkill, MAX_SKILL_LEVEL, type Skill } from '@/domain/practice/skills';
import { useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { selectSkills } from '@/store/practice-selectors';
import type { ScreenProps } from '@/types/navigation';

import { MascotMessage } from './mascot-message';

const LEVEL_NAMES = [
  'Too few answers to tell',
  'Worth relearning',
  'Needs practice',
  'Good',
  'Strong',
];

export function SkillsScreen({ navigation }: ScreenProps<'Skills'>): ReactNode {
  const skills = useAppSelector(selectSkills);
  const weakestSkill = findWeakestSkill(skills);
  const sections = curriculum.courses.map(({ id, title }) => ({
    title,
    icon: COURSE_APPEARANCES[id]?.icon,
    items: skills.filter(({ courseId }) => courseId === id),
  }));

  function renderSkill({ id, title, level }: Skill): ReactNode {
    return (
      <ListRow
        label={`${title}, ${LEVEL_NAMES[level]}, start a drill`}
        title={title}
        subtitle={LEVEL_NAMES[level]}
        trailing={
          <>
            <LevelMeter level={level} maxLevel={MAX_SKILL_LEVEL} />
            <Icon name="chevron-forward" />
          </>
        }
        onPress={() => navigation.navigate('Drill', { moduleId: id })}
      />
    );
  }

  return (
    <Screen>
      <Header title="Skills" leading={<BackButton />} trailing={<SearchButton />} />
      <GroupedList
        header={<SkillAdvice skills={skills} weakestSkill={weakestSkill} />}
        sections={sections}
        renderItem={renderSkill}
      />
      <Footer>
        <Button
          label={weakestSkill ? `Practise ${weakestSkill.title}` : 'Start a drill'}
          tone="primary"
          onPress={() => navigation.navigate('Drill', { moduleId: weakestSkill?.id })}
        />
      </Footer>
    </Screen>
  );
}

function SkillAdvice({
  skills,
  weakestSkill,
}: {
  skills: Skill[];
  weakestSkill?: Skill;
}): ReactNode {
  if (weakestSkill) {
    const { title, correctCount, answerCount } = weakestSkill;
    return (
      <MascotMessage>
        <AppText variant="strong">{title}</AppText>
        {` could use some practice: you got ${correctCount} of your last ${answerCount} right.`}
      </MascotMessage>
    );
  }
  return (
    <MascotMessage>
      {skills.some(({ level }) => level > 0)
        ? 'Every skill with a level is strong. A drill keeps it that way.'
        : 'Your levels appear here as you answer quizzes, exercises and drills.'}
    </MascotMessage>
  );
}
