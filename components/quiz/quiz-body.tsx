import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MASCOT_OVERHANG } from '@/components/step/feedback-footer';
import { runAfterMount } from '@/components/ui/run-after-mount';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';

interface QuizBodyProps {
  /** The view, among `children`, that holds the learner's answer. */
  answerRef: RefObject<View | null>;
  children: ReactNode;
}

/** A quiz's scrolling column. When the feedback footer covers the answer, it scrolls to it. */
export function QuizBody({ answerRef, children }: QuizBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function revealAnswer({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    answerRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + SPACING.lg - layout.height;
      if (y <= scrollOffsetRef.current) return;
      runAfterMount(() => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onLayout={revealAnswer}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: MASCOT_OVERHANG,
  },
});
