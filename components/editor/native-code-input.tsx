import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, Text, TextInput } from 'react-native';

import { ColoredRuns } from '@/components/code/colored-runs';
import { CODE_PADDING, useCodeMetrics } from '@/components/code/use-code-metrics';
import { runAfterMount } from '@/components/ui/run-after-mount';
import { FONTS } from '@/constants/theme';
import {
  areRangesEqual,
  createEditorState,
  isCollapsed,
  type TextRange,
} from '@/domain/editor/editor-state';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { CodeInputProps } from '@/services/code-input';

/** The ascent plus the descent of IBM Plex Mono, in em. */
const FONT_LINE_HEIGHT_RATIO = 1.3;

/** Both platforms send `selection`, which React Native's Flow types have and its .d.ts lacks. */
interface ChangeEventData {
  text: string;
  selection?: TextRange;
}

export function NativeCodeInput({
  ref,
  state,
  revision,
  runs,
  width,
  height,
  accessibilityLabel,
  placeholder,
  onChange,
  onChangeSelection,
  onChangeFocus,
  onChangeOffset,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontSize, lineHeight } = useCodeMetrics();
  const inputRef = useRef<TextInput>(null);
  const changeSelectionRef = useRef<TextRange | undefined>(undefined);
  const isSelectionPendingRef = useRef(false);

  // iOS centres the lines of a Text, such as the gutter's, but sets an input's at the bottom.
  const baselineOffset =
    Platform.OS === 'ios' ? (lineHeight - fontSize * FONT_LINE_HEIGHT_RATIO) / 2 : 0;

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
  }));

  const sendSelection = useEffectEvent(() => {
    isSelectionPendingRef.current = false;
    // Empty children have no attributes that could carry `revision`.
    if (state.text === '') inputRef.current?.clear();
    else inputRef.current?.setSelection(state.selection.start, state.selection.end);
  });

  useLayoutEffect(() => {
    isSelectionPendingRef.current = true;
    return runAfterMount(() => sendSelection());
  }, [revision]);

  // iOS collapses a selected range, without an event, when scrolling changes the colours.
  const restoreSelectedRange = useEffectEvent(() => {
    if (Platform.OS === 'ios' && !isCollapsed(state.selection)) sendSelection();
  });
  useLayoutEffect(() => restoreSelectedRange(), [runs]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // The Back button hides the keyboard and leaves the input focused.
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  function recordChangeSelection({ selection }: ChangeEventData): void {
    changeSelectionRef.current = selection;
  }

  function reportText(text: string): void {
    onChange(createEditorState(text, changeSelectionRef.current?.end ?? text.length));
  }

  function reportSelection(selection: TextRange): void {
    // The event after a change repeats its selection, which the edit may have superseded.
    const changeSelection = changeSelectionRef.current;
    changeSelectionRef.current = undefined;
    const isRepeated = changeSelection !== undefined && areRangesEqual(selection, changeSelection);
    // Android also reports the caret moves caused by replacing the text.
    if (!isRepeated && !isSelectionPendingRef.current) onChangeSelection(selection);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={accessibilityLabel}
      multiline
      scrollEnabled={false}
      // Otherwise iOS treats the end of a scroll over the input as a press, which focuses it.
      rejectResponderTermination={false}
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      textBreakStrategy="simple"
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      cursorColor={colors.link}
      placeholder={placeholder}
      placeholderTextColor={colors.codeComment}
      onChange={(event) => recordChangeSelection(event.nativeEvent)}
      onChangeText={reportText}
      onSelectionChange={(event) => reportSelection(event.nativeEvent.selection)}
      onFocus={() => onChangeFocus(true)}
      onBlur={() => onChangeFocus(false)}
      onScroll={(event) => onChangeOffset?.(event.nativeEvent.contentOffset.y)}
      style={[
        styles.input,
        { width, height, fontSize, lineHeight, paddingTop: CODE_PADDING - baselineOffset },
      ]}
    >
      {/* The native text is replaced only if the children differ from the previous render's, which
          is not so after a type-over or a refused edit. This colour differs and is never drawn. */}
      <Text
        allowFontScaling={false}
        style={{ textDecorationColor: `rgb(0, 0, ${revision % 256})` }}
      >
        <ColoredRuns runs={runs} />
      </Text>
    </TextInput>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    padding: 0,
    color: colors.codeText,
    fontFamily: FONTS.code,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
}));
