import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, SPACING } from '@/constants/theme';
import { useLatchedFlag } from '@/hooks/use-latched-flag';
import { useTheme } from '@/hooks/use-theme';

/** On iOS, onModalHide fires before UIKit has finished dismissing the modal. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface OverlayProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Android ignores a focus request until the modal's window has focus. */
  onShown?: () => void;
  /** iOS presents one modal at a time, so a sibling overlay must open from this callback. */
  onHidden?: () => void;
  children: ReactNode;
}

type PositionedOverlayProps = OverlayProps & { position: 'center' | 'bottom' };

/** Renders nothing until it is first opened, since most of a screen's overlays never are. */
export function Overlay(props: PositionedOverlayProps): ReactNode {
  const hasOpened = useLatchedFlag(props.isVisible);
  return hasOpened && <OverlayModal {...props} />;
}

/** The only importer of react-native-modal, which depends on the deprecated InteractionManager. */
function OverlayModal({
  title,
  isVisible,
  onClose,
  onShown,
  onHidden,
  position,
  children,
}: PositionedOverlayProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // The backdrop covers both: `frame` can lag a resize, and `window` can exclude Android's system bars.
  const frame = useSafeAreaFrame();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // react-native-animatable treats a duration of 0 as unset.
  const durationMs = isMotionReduced ? 1 : DURATION_MS.medium;
  // The modal renders again when its content has left. A backdrop that was still fading would
  // flash then, because JavaScript learns a native animation's value only when it ends.
  const backdropExitDurationMs = isMotionReduced ? 1 : DURATION_MS.fast;
  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalShow={() => onShown?.()}
      {...{ [HIDDEN_EVENT_NAME]: () => onHidden?.() }}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={backdropExitDurationMs}
      useNativeDriver
      useNativeDriverForBackdrop
      hideModalContentWhileAnimating
      customBackdrop={<View style={[styles.fill, { backgroundColor: colors.scrim }]} />}
      backdropOpacity={0.6}
      deviceWidth={Math.max(frame.width, window.width)}
      deviceHeight={Math.max(frame.height, window.height)}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* A modal is a separate native window, so it needs its own gesture and keyboard roots. */}
      <GestureHandlerRootView
        collapsable={false}
        style={styles.fill}
        onAccessibilityEscape={onClose}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, styles[position], { paddingTop: top + SPACING.lg }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
