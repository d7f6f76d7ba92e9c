import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { TRACK_NAMES } from '@/constants/challenges';
import { ACCENT_COLORS } from '@/constants/colors';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import { getById, getLesson } from '@/domain/curriculum';
import { getLessonState } from '@/domain/progress/unlocking';
import { createExcerpt, markTerms } from '@/domain/search/excerpt';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import type { SearchDocument } from '@/types/content';

const DOCUMENT_KINDS = {
  lesson: { icon: 'book', name: 'Lesson' },
  text: { icon: 'reader', name: 'Reading' },
  code: { icon: 'code-slash', name: 'Example' },
  quiz: { icon: 'help', name: 'Quiz' },
  exercise: { icon: 'create', name: 'Exercise' },
  card: { icon: 'albums', name: 'Flashcard' },
  challenge: { icon: 'flag', name: 'Challenge' },
} as const;

interface TargetLink {
  /** Follows the name of the document's kind. */
  location: string;
  accentColor: string | undefined;
  isLocked: boolean;
  open: () => void;
}

function useTargetLink({ kind, target }: SearchDocument): TargetLink {
  const navigation = useAppNavigation();
  const progress = useAppSelector(selectProgressOverview);
  switch (target.type) {
    case 'step': {
      const { lessonId, stepId } = target;
      const lesson = getLesson(curriculum, lessonId);
      return {
        location: kind === 'lesson' ? `${lesson.steps.length} steps` : lesson.title,
        accentColor: COURSE_APPEARANCES[lesson.courseId]?.accentColor,
        isLocked: getLessonState(curriculum, progress, lesson) === 'locked',
        open: () => navigation.navigate('Lesson', { lessonId, stepId }),
      };
    }
    case 'challenge': {
      const { challengeId } = target;
      return {
        location: TRACK_NAMES[getById(curriculum.challenges, challengeId).track],
        accentColor: ACCENT_COLORS.purple,
        isLocked: false,
        open: () => navigation.navigate('Challenge', { challengeId }),
      };
    }
  }
}

interface SearchResultRowProps {
  document: SearchDocument;
  terms: string[];
}

export function SearchResultRow({ document, terms }: SearchResultRowProps): ReactNode {
  const { location, accentColor, isLocked, open } = useTargetLink(document);
  const kind = DOCUMENT_KINDS[document.kind];
  const context = `${kind.name} · ${location}`;
  const excerpt = createExcerpt(document.text, terms);

  return (
    <ListRow
      label={[document.title, excerpt, context, isLocked && 'locked'].filter(Boolean).join(', ')}
      title={<MarkedText text={document.title} terms={terms} />}
      subtitle={excerpt ? <MarkedText text={excerpt} terms={terms} /> : context}
      leading={<IconTile icon={kind.icon} accentColor={accentColor} size={36} />}
      trailing={isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
      onPress={() => {
        Keyboard.dismiss();
        open();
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
