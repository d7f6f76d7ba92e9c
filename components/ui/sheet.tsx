import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTENT_COLUMN, DURATION_MS, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './chip';
import { Column, Row } from './layout';
import { Overlay, type OverlayProps } from './overlay';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

interface SheetProps extends Omit<OverlayProps, 'onShown'> {
  footer?: ReactNode;
  /** Gives a virtualised list the full height. Otherwise the sheet fits and scrolls its content. */
  hasList?: boolean;
}

export function Sheet({ isVisible, onHidden, ...panelProps }: SheetProps): ReactNode {
  return (
    <Overlay
      position="bottom"
      title={panelProps.title}
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onHidden={onHidden}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  hasList = false,
  children,
}: Omit<SheetProps, 'isVisible' | 'onHidden'>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: DURATION_MS.fast }));
      }
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        hasList && styles.fill,
        { paddingBottom: Math.max(bottom, SPACING.md) },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              isScaleCapped
              style={styles.fill}
            >
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {hasList ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
