import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { useCodeMetrics } from '@/components/code/use-code-metrics';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CARD_PADDING, CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { TraceStep } from '@/types/python';

const MAX_CODE_HEIGHT_RATIO = 0.29;

interface TraceCodeProps {
  code: string;
  step: TraceStep;
  caption: string;
}

/** The program, scrolled to keep the step's line in the middle. */
export function TraceCode({ code, step, caption }: TraceCodeProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { lineHeight } = useCodeMetrics();
  const maxHeight = useWindowDimensions().height * MAX_CODE_HEIGHT_RATIO;
  const scrollOffset = Math.max(0, step.line * lineHeight - maxHeight / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  const tone = step.event === 'exception' ? 'error' : 'current';
  return (
    <View style={styles.container}>
      <Card isFlush>
        <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} style={{ maxHeight }}>
          <HighlightedCode
            code={code}
            hasLineNumbers
            markedLine={step.event === 'end' ? null : { line: step.line, tone }}
          />
        </ScrollView>
        <View style={styles.caption}>
          <AppText
            variant="captionStrong"
            color={tone === 'error' ? 'dangerText' : 'text'}
            numberOfLines={3}
            isScaleCapped
          >
            {caption}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  caption: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
