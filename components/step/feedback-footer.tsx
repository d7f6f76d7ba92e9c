import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Footer } from '@/components/ui/footer';
import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { Column, Row } from '@/components/ui/layout';
import { SlideIn } from '@/components/ui/slide-in';
import { XpBadge } from '@/components/ui/xp-badge';
import { joinSpanText } from '@/domain/inline-spans';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { InlineSpan } from '@/types/content';

const CORRECT_APPEARANCE = {
  surface: 'successSurface',
  text: 'successText',
  icon: 'checkmark-circle',
} as const;
const INCORRECT_APPEARANCE = {
  surface: 'dangerSurface',
  text: 'dangerText',
  icon: 'close-circle',
} as const;
const MAX_EXPLANATION_HEIGHT_RATIO = 0.25;

interface FeedbackFooterProps {
  isCorrect: boolean;
  title: string;
  explanation?: InlineSpan[];
  earnedXp?: number;
  /** The row of buttons. */
  children: ReactNode;
}

export function FeedbackFooter({
  isCorrect,
  title,
  explanation = [],
  earnedXp = 0,
  children,
}: FeedbackFooterProps): ReactNode {
  const { surface, text, icon } = isCorrect ? CORRECT_APPEARANCE : INCORRECT_APPEARANCE;
  const maxHeight = useWindowDimensions().height * MAX_EXPLANATION_HEIGHT_RATIO;
  useAnnouncement(`${title} ${earnedXp > 0 ? `${earnedXp} XP. ` : ''}${joinSpanText(explanation)}`);
  return (
    <SlideIn from="bottom">
      <Footer color={surface}>
        <Column gap="xs">
          <Row gap="sm">
            <Icon name={icon} size={24} color={text} />
            <AppText variant="heading" color={text} isScaleCapped style={styles.title}>
              {title}
            </AppText>
            {earnedXp > 0 && <XpBadge xp={earnedXp} isEarned />}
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

const styles = StyleSheet.create({ title: { flex: 1 } });
