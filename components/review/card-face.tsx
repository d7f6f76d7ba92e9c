import range from 'lodash/range';
import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { CourseScene } from '@/components/ui/course-scene';
import { Column } from '@/components/ui/layout';
import { Mascot, type MascotPose } from '@/components/ui/mascot';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAnimatedNumber } from '@/hooks/use-animated-number';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { createThemedStyles } from '@/hooks/use-theme';

const SCENE_HEIGHT = 138;
const COMPACT_SCENE_HEIGHT = 80;
const STACK_LAYER_HEIGHT = 7;
const MAX_STACK_LAYER_COUNT = 2;

interface CardFaceProps {
  courseId: string;
  pose: MascotPose;
  followingCount: number;
  /** In degrees. The face turns to it, and is hidden while it faces away. */
  angle: number;
  initialAngle: number;
  onPress?: () => void;
  children: ReactNode;
}

/** One side of a flashcard, as high as its content. Without room it omits the scene, then scrolls. */
export function CardFace({
  courseId,
  pose,
  followingCount,
  angle,
  initialAngle,
  onPress,
  children,
}: CardFaceProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isShortWindow = useIsShortWindow();
  const [availableHeight, measureFace] = useLayoutSize('height', Infinity);
  const [contentHeight, measureContent] = useLayoutSize('height', 0);
  const animatedAngle = useAnimatedNumber(angle, initialAngle);
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(animatedAngle.get()) < 90 ? 1 : 0,
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1400 }, { rotateY: `${animatedAngle.get()}deg` }],
  }));

  const isFacingAway = angle !== 0;
  const layerCount = Math.min(followingCount, MAX_STACK_LAYER_COUNT);
  const sceneHeight = isShortWindow ? COMPACT_SCENE_HEIGHT : SCENE_HEIGHT;
  const frameHeight = 3 * OUTLINE_WIDTH + layerCount * STACK_LAYER_HEIGHT;
  const hasScene = sceneHeight + contentHeight + frameHeight <= availableHeight;

  return (
    <Animated.View
      aria-hidden={isFacingAway}
      style={[styles.face, visibilityStyle]}
      onLayout={measureFace}
    >
      <Animated.View style={[styles.shrinkable, rotationStyle]}>
        <Card isFlush style={styles.shrinkable}>
          <ScrollView
            ref={scrollRef}
            tabIndex={isFacingAway ? -1 : 0}
            alwaysBounceVertical={false}
            persistentScrollbar
            onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          >
            {/* Screen readers read the question and use the "Show answer" button. */}
            <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
              {hasScene && (
                <View style={[styles.scene, isShortWindow && styles.compactScene]}>
                  <CourseScene courseId={courseId} height={sceneHeight}>
                    <Mascot pose={pose} size={isShortWindow ? 48 : 96} />
                  </CourseScene>
                </View>
              )}
              <Column
                style={[styles.content, isShortWindow && styles.compactContent]}
                onLayout={measureContent}
              >
                {children}
              </Column>
            </Pressable>
          </ScrollView>
        </Card>
      </Animated.View>
      {range(1, layerCount + 1).map((depth) => (
        <View key={depth} style={[styles.stackLayer, { marginHorizontal: depth * SPACING.md }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { position: 'absolute', inset: 0, justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
  scene: { borderBottomWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  compactScene: { justifyContent: 'flex-end', height: COMPACT_SCENE_HEIGHT, overflow: 'hidden' },
  content: { padding: SPACING.lg },
  compactContent: { gap: SPACING.sm, padding: SPACING.md },
  stackLayer: {
    height: STACK_LAYER_HEIGHT,
    borderWidth: OUTLINE_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
