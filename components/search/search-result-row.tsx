import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TRACK_NAMES } from '@/constants/challenges';
import { FONTS } from '@/constants/theme';
import { getById, getLesson } from '@/domain/curriculum';
import { getLessonState } from '@/domain/progress/unlocking';
import { loadReferenceSummaries } from '@/domain/reference/summaries';
import { createExcerpt, markMatches, type Highlights } from '@/domain/search/excerpt';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import type { SearchDocument } from '@/types/search';

const KIND_NAMES = {
  lesson: 'Lesson',
  text: 'Reading',
  code: 'Example',
  quiz: 'Quiz',
  exercise: 'Exercise',
  card: 'Flashcard',
  challenge: 'Challenge',
  reference: 'Reference',
};

interface TargetLink {
  /** Follows the name of the document's kind. */
  location: string;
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
        isLocked: getLessonState(curriculum, progress, lesson) === 'locked',
        open: () => navigation.navigate('Lesson', { lessonId, stepId }),
      };
    }
    case 'challenge': {
      const { challengeId } = target;
      return {
        location: TRACK_NAMES[getById(curriculum.challenges, challengeId).track],
        isLocked: false,
        open: () => navigation.navigate('Challenge', { challengeId }),
      };
    }
    case 'reference': {
      const { entryId } = target;
      return {
        location: getById(loadReferenceSummaries(), entryId).topic,
        isLocked: false,
        open: () => navigation.navigate('ReferenceEntry', { entryId }),
      };
    }
  }
}

interface SearchResultRowProps {
  document: SearchDocument;
  highlights: Highlights;
}

export function SearchResultRow({ document, highlights }: SearchResultRowProps): ReactNode {
  const { kind, title, text } = document;
  const { location, isLocked, open } = useTargetLink(document);
  const isEntry = kind === 'reference';
  const context = `${KIND_NAMES[kind]} · ${location}`;
  const excerpt = isEntry ? text : createExcerpt(text, highlights);
  const label = [title, excerpt, context, isLocked && 'locked'].filter(Boolean).join(', ');

  return (
    <ListRow
      label={label.replace(/`/g, '')}
      title={<MarkedText text={title} highlights={highlights} />}
      detail={
        excerpt && (
          <AppText variant="caption" color="textSecondary" numberOfLines={isEntry ? 2 : 1}>
            <MarkedText text={excerpt} highlights={highlights} />
          </AppText>
        )
      }
      subtitle={isEntry ? undefined : context}
      trailing={
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={16} color="textSecondary" />
      }
      onPress={() => {
        Keyboard.dismiss();
        open();
      }}
    />
  );
}

function MarkedText({ text, highlights }: { text: string; highlights: Highlights }): ReactNode {
  const styles = useStyles();
  return markMatches(text, highlights).map((segment, index) =>
    segment.isCode || segment.isMarked ? (
      <Text key={index} style={[segment.isCode && styles.code, segment.isMarked && styles.mark]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: { fontFamily: FONTS.code },
  mark: { color: colors.onAccent, backgroundColor: colors.reward },
}));
