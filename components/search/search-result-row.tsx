import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import { getLessonState } from '@/domain/progress/unlocking';
import { createExcerpt, markTerms } from '@/domain/search/excerpt';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';

import type { SearchResult } from './search-curriculum';

const DOCUMENT_KINDS = {
  lesson: { icon: 'book', name: 'Lesson' },
  text: { icon: 'reader', name: 'Reading' },
  code: { icon: 'code-slash', name: 'Example' },
  quiz: { icon: 'help', name: 'Quiz' },
  exercise: { icon: 'create', name: 'Exercise' },
  card: { icon: 'albums', name: 'Flashcard' },
} as const;

export function SearchResultRow({
  result: { document, lesson },
  terms,
}: {
  result: SearchResult;
  terms: string[];
}): ReactNode {
  const navigation = useAppNavigation();
  const isLocked =
    getLessonState(curriculum, useAppSelector(selectProgressOverview), lesson) === 'locked';
  const kind = DOCUMENT_KINDS[document.kind];
  const context = `${kind.name} · ${document.kind === 'lesson' ? `${lesson.steps.length} steps` : lesson.title}`;
  const excerpt = createExcerpt(document.text, terms);

  return (
    <ListRow
      label={[document.title, excerpt, context, isLocked && 'locked'].filter(Boolean).join(', ')}
      title={<MarkedText text={document.title} terms={terms} />}
      subtitle={excerpt ? <MarkedText text={excerpt} terms={terms} /> : context}
      leading={
        <IconTile
          icon={kind.icon}
          accentColor={COURSE_APPEARANCES[lesson.courseId]?.accentColor}
          size={36}
        />
      }
      trailing={isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('Lesson', { lessonId: lesson.id, stepId: document.stepId });
      }}
    />
  );
}

function MarkedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const styles = useStyles();
  return markTerms(text, terms).map((segment, index) => (
    <Text key={index} style={segment.isMarked && styles.mark}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  mark: { color: colors.onAccent, backgroundColor: colors.reward },
}));
