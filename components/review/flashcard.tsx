import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Mascot } from '@/components/ui/mascot';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { getCourse } from '@/domain/curriculum';
import { useAnimatedNumber } from '@/hooks/use-animated-number';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles } from '@/hooks/use-theme';
import { curriculum } from '@/services/curriculum';

import { loadCard } from './load-card';

const SHADOW_OFFSET = 5;
const MAX_CARD_HEIGHT = 620;

interface FlashcardProps {
  cardId: string;
  isRevealed: boolean;
  onReveal: () => void;
}

export function Flashcard({ cardId, isRevealed, onReveal }: FlashcardProps): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { card, lesson } = loadCard(cardId);
  useAnnouncement(isRevealed ? 'Answer shown' : null);

  const question = (
    <>
      <AppText
        variant="label"
        color="textSecondary"
      >{`${getCourse(curriculum, lesson.courseId).title} · ${lesson.title}`}</AppText>
      <Markdown blocks={card.front} variant={isShortWindow ? 'heading' : 'title'} />
    </>
  );

  return (
    <View style={styles.card}>
      <CardFace angle={isRevealed ? 180 : 0} initialAngle={0}>
        {/* Screen readers read the question and use the "Show answer" button. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.content}>
          {question}
          <View style={styles.prompt}>
            {!isShortWindow && <Mascot pose="thinking" size={96} />}
            <AppText variant="caption" color="textSecondary" isCentered>
              Think of your answer, then tap
            </AppText>
          </View>
        </Pressable>
      </CardFace>
      {isRevealed && (
        <CardFace angle={0} initialAngle={-180}>
          <View role="region" aria-label="Answer" style={styles.content}>
            {question}
            <View style={styles.divider} />
            <Markdown blocks={card.back} />
          </View>
        </CardFace>
      )}
    </View>
  );
}

/** One side of the card. It turns to `angle`, in degrees, and is hidden while it faces away. */
function CardFace({
  angle,
  initialAngle,
  children,
}: {
  angle: number;
  initialAngle: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const animatedAngle = useAnimatedNumber(angle, initialAngle);
  const flipStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(animatedAngle.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1400 }, { rotateY: `${animatedAngle.get()}deg` }],
  }));
  const isFacingAway = angle !== 0;
  return (
    <Animated.View aria-hidden={isFacingAway} style={[styles.face, flipStyle]}>
      <View style={styles.shadow} />
      <Card isFlush style={styles.fill}>
        <ScrollView
          tabIndex={isFacingAway ? -1 : 0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, maxHeight: MAX_CARD_HEIGHT },
  fill: { flex: 1 },
  face: {
    position: 'absolute',
    inset: 0,
    paddingRight: SHADOW_OFFSET,
    paddingBottom: SHADOW_OFFSET,
  },
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    left: SHADOW_OFFSET,
    right: 0,
    bottom: 0,
    borderRadius: RADIUS.md,
    backgroundColor: colors.outline,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  prompt: { alignItems: 'center', gap: SPACING.sm, marginTop: 'auto' },
  divider: { height: OUTLINE_WIDTH, backgroundColor: colors.divider },
}));
