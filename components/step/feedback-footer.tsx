import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Footer } from '@/components/ui/footer';
import { InlineText } from '@/components/ui/inline-text';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { SlideIn } from '@/components/ui/slide-in';
import { XpBadge } from '@/components/ui/xp-badge';
import { joinSpanText } from '@/domain/inline-spans';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { InlineSpan } from '@/types/content';

const CORRECT_APPEARANCE = {
  surface: 'successSurface',
  text: 'successText',
  pose: 'happy',
} as const;
const INCORRECT_APPEARANCE = {
  surface: 'dangerSurface',
  text: 'dangerText',
  pose: 'thinking',
} as const;
const MAX_EXPLANATION_HEIGHT_RATIO = 0.25;

/** How far the large mascot rises above the footer. Scrolling content ends with this padding. */
export const MASCOT_OVERHANG = 48;

interface FeedbackFooterProps {
  isCorrect: boolean;
  title: string;
  explanation?: InlineSpan[];
  earnedXp?: number;
  /** The explanation asks the learner something, so the mascot wonders too. */
  isQuestion?: boolean;
  /** Keeps the mascot within the footer, where it would otherwise cover a control above. */
  isCompact?: boolean;
  /** The row of buttons. */
  children: ReactNode;
}

export function FeedbackFooter({
  isCorrect,
  title,
  explanation = [],
  earnedXp = 0,
  isQuestion = false,
  isCompact = false,
  children,
}: FeedbackFooterProps): ReactNode {
  const { surface, text, pose } = isCorrect ? CORRECT_APPEARANCE : INCORRECT_APPEARANCE;
  const maxHeight = useWindowDimensions().height * MAX_EXPLANATION_HEIGHT_RATIO;
  const mascotSize = useIsShortWindow() || isCompact ? 48 : 96;
  useAnnouncement(`${title} ${earnedXp > 0 ? `${earnedXp} XP. ` : ''}${joinSpanText(explanation)}`);
  return (
    <SlideIn from="bottom">
      <Footer color={surface}>
        <Column gap="xs">
          <Row gap="sm" shouldWrap style={[styles.titleRow, { paddingRight: mascotSize }]}>
            <AppText variant="heading" color={text} isScaleCapped>
              {title}
            </AppText>
            {earnedXp > 0 && <XpBadge xp={earnedXp} isEarned />}
            <View style={styles.mascot}>
              <Mascot pose={isQuestion ? 'thinking' : pose} size={mascotSize} />
            </View>
          </Row>
          {explanation.length > 0 && (
            <ScrollView tabIndex={0} alwaysBounceVertical={false} style={{ maxHeight }}>
              <InlineText spans={explanation} variant="bodySmall" />
            </ScrollView>
          )}
        </Column>
        <Row gap="sm">{children}</Row>
      </Footer>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignContent: 'center', minHeight: 34 },
  mascot: { position: 'absolute', right: 0, bottom: -2, pointerEvents: 'none' },
});
