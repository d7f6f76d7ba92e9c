import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { SlideIn } from '@/components/ui/slide-in';
import { OUTLINE_WIDTH } from '@/constants/theme';
import { getCourse } from '@/domain/curriculum';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTheme } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';

import { CardFace } from './card-face';
import { loadCard } from './load-card';

interface FlashcardProps {
  cardId: string;
  /** The number of due cards after this one. */
  followingCount: number;
  isRevealed: boolean;
  onReveal: () => void;
}

export function Flashcard({
  cardId,
  followingCount,
  isRevealed,
  onReveal,
}: FlashcardProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { card, lesson } = loadCard(cardId);
  const faceProps = { courseId: lesson.courseId, followingCount };
  useAnnouncement(isRevealed ? 'Answer shown' : null);

  const question = (
    <>
      <AppText
        variant="label"
        color="textSecondary"
      >{`${getCourse(curriculum, lesson.courseId).title} · ${lesson.title}`}</AppText>
      <Markdown blocks={card.front} variant={isShortWindow ? 'heading' : 'title'} />
      <DashedRule />
    </>
  );

  return (
    <SlideIn from="bottom" style={styles.container}>
      <CardFace
        {...faceProps}
        pose="thinking"
        angle={isRevealed ? 180 : 0}
        initialAngle={0}
        onPress={onReveal}
      >
        {question}
        <AppText variant="caption" color="textSecondary" isCentered>
          Think of your answer, then tap
        </AppText>
      </CardFace>
      {isRevealed && (
        <CardFace {...faceProps} pose="idle" angle={0} initialAngle={-180}>
          <Column role="region" aria-label="Answer">
            {question}
            <Markdown blocks={card.back} />
          </Column>
        </CardFace>
      )}
    </SlideIn>
  );
}

/** iOS cannot dash one side of a border. */
function DashedRule(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={OUTLINE_WIDTH}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.divider}
        strokeWidth={OUTLINE_WIDTH}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
