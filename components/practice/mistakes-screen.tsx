import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { FeatureList, type Feature } from '@/components/ui/feature-list';
import { Footer } from '@/components/ui/footer';
import { GroupedList } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { SceneBody } from '@/components/ui/scene-body';
import { Screen } from '@/components/ui/screen';
import { formatCount } from '@/domain/format-count';
import type { Mistake } from '@/domain/practice/answers';
import { DRILL_ITEM_COUNT } from '@/domain/practice/drill';
import { useCurrentCourseId } from '@/hooks/use-current-course-id';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectMistakes } from '@/store/practice-selectors';
import { practiceRestarted } from '@/store/slices/practice';
import type { ScreenProps } from '@/types/navigation';

import { MascotMessage } from './mascot-message';
import { MistakeRow } from './mistake-row';
import { PracticeSession } from './practice-session';
import { RecordedItem } from './recorded-item';
import { SessionSummary } from './session-summary';

const MISTAKE_FEATURES: Feature[] = [
  { icon: 'bug', title: 'Miss one, meet it again', description: 'It comes back on a later day' },
  { icon: 'star', title: 'Right twice, and it’s gone', description: 'On two different days' },
];

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactNode {
  const dispatch = useAppDispatch();
  const courseId = useCurrentCourseId();
  const mistakes = useAppSelector(selectMistakes);
  const [dueMistakes, laterMistakes] = partition(mistakes, 'isDue');
  const nextMistakes = dueMistakes.slice(0, DRILL_ITEM_COUNT);
  const sections = [
    { title: 'To fix today', items: dueMistakes },
    { title: 'Back tomorrow', items: laterMistakes },
  ]
    .filter(({ items }) => items.length > 0)
    .map((section) => ({ ...section, detail: String(section.items.length) }));

  function startSession(selectedMistakes: Mistake[]): void {
    const itemIds = selectedMistakes.map(({ id }) => id);
    for (const exerciseId of itemIds) dispatch(practiceRestarted({ exerciseId }));
    navigation.navigate('MistakeSession', { itemIds });
  }

  return (
    <Screen>
      <Header title="Mistakes" leading={<BackButton />} trailing={<SearchButton />} />
      {mistakes.length > 0 ? (
        <GroupedList
          header={
            <MascotMessage>Get one right on two later days, and it leaves this list.</MascotMessage>
          }
          sections={sections}
          renderItem={(mistake) => (
            <MistakeRow mistake={mistake} onPress={() => startSession([mistake])} />
          )}
        />
      ) : (
        <SceneBody
          courseId={courseId}
          pose="sleeping"
          hasHeader
          title="Nothing to fix"
          message="Wrong answers collect here, and so do exercises that needed the solution."
        >
          <FeatureList features={MISTAKE_FEATURES} />
        </SceneBody>
      )}
      <Footer>
        {nextMistakes.length > 0 ? (
          <Button
            label={`Fix ${formatCount(nextMistakes.length, 'mistake')}`}
            tone="primary"
            onPress={() => startSession(nextMistakes)}
          />
        ) : (
          <Button
            label="Start a drill"
            tone="primary"
            onPress={() => navigation.navigate('Drill')}
          />
        )}
      </Footer>
    </Screen>
  );
}

export function MistakeSessionScreen({ route }: ScreenProps<'MistakeSession'>): ReactNode {
  return (
    <Screen>
      <PracticeSession
        name="Mistakes"
        itemIds={route.params.itemIds}
        renderItem={(props) => <RecordedItem {...props} />}
        renderSummary={(results) => <SessionSummary title="Practice complete!" results={results} />}
      />
    </Screen>
  );
}
