import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Gutter } from '@/components/code/gutter';
import { LineBand } from '@/components/code/line-band';
import { CODE_PADDING, useCodeMetrics } from '@/components/code/use-code-metrics';
import { getCaretContext, getSourceLines } from '@/domain/editor/caret-context';
import { moveCaretToInsertionPoint, moveCaretToLine } from '@/domain/editor/caret-moves';
import { getInputSize, getLineBlockIndex, getLinesNearViewport } from '@/domain/editor/viewport';
import { countColumns } from '@/domain/syntax/columns';
import { getMaxColumnCount } from '@/domain/syntax/source-lines';
import { getTextRuns } from '@/domain/syntax/text-runs';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { CodeInputProps } from '@/services/code-input';

import { LengthLimitMessage } from './length-limit-message';
import { RevealingScrollView } from './revealing-scroll-view';
import type { CodeEditorController } from './use-code-editor';
import { useMaxInputArea } from './use-max-input-area';

const MIN_LINE_COUNT = 4;
const CARET_MARGIN_COLUMN_COUNT = 3;
/** Keeps the longest line from wrapping between a keystroke and the render that widens the input. */
const SPARE_COLUMN_COUNT = 4;
/** Allows for a glyph advance that is rounded up to whole pixels. */
const GLYPH_ROUNDING_FACTOR = 1.03;

/** Carries a keystroke to the input without rendering the scroll views around it. */
const InputPropsContext = createContext<CodeInputProps | null>(null);

function CurrentCodeInput(): ReactNode {
  const { CodeInput } = useServices();
  const inputProps = use(InputPropsContext);
  return inputProps && <CodeInput {...inputProps} />;
}

interface CodeEditorProps {
  editor: CodeEditorController;
  accessibilityLabel: string;
  /** One-based. */
  errorLine?: number | null;
  /** With it the editor is as tall as its content, up to this; without it, it fills its parent. */
  maxHeight?: number;
  placeholder?: string;
  /** Replaces the line numbers. */
  gutter?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CodeEditor({
  editor,
  accessibilityLabel,
  errorLine,
  maxHeight,
  placeholder,
  gutter,
  style,
}: CodeEditorProps): ReactNode {
  const { code, state, revision, isFocused, inputRef, dispatch, focus, reportInputFocus } = editor;
  const styles = useStyles();
  const { lineHeight, characterWidth } = useCodeMetrics();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [blockIndex, setBlockIndex] = useState(0);
  const [inputOffset, setInputOffset] = useState(0);
  const maxInputArea = useMaxInputArea();
  const visibleLineCount = Math.ceil(viewportHeight / lineHeight);

  // An input that unmounts sends no blur event.
  useEffect(() => () => reportInputFocus(false), [reportInputFocus]);

  const lines = useMemo(() => getSourceLines(code), [code]);
  const lineCount = lines.length;
  const lineRange = useMemo(
    () => getLinesNearViewport(blockIndex, visibleLineCount, lineCount),
    [blockIndex, visibleLineCount, lineCount],
  );
  const runs = useMemo(() => getTextRuns(lines, lineRange), [lines, lineRange]);

  const { lineIndex, linePrefix } = getCaretContext(state);
  const markedLine = errorLine && errorLine <= lineCount ? errorLine : null;
  const caretColumn = countColumns(linePrefix);
  const isCaretBeyondViewport =
    (caretColumn + CARET_MARGIN_COLUMN_COUNT) * characterWidth > viewportWidth;
  // Without a visible caret, the start of the lines matters more than the caret's column.
  const revealedColumn = isFocused && isCaretBeyondViewport ? caretColumn : 0;
  const contentWidth =
    (getMaxColumnCount(lines) * GLYPH_ROUNDING_FACTOR + SPARE_COLUMN_COUNT) * characterWidth;

  // The viewport follows the caret, so this also scrolls to the error.
  const revealLine = useEffectEvent((line: number) => {
    if (isFocused) return;
    dispatch({ type: 'operationRequested', operation: ({ text }) => moveCaretToLine(text, line) });
  });
  useEffect(() => {
    if (markedLine) revealLine(markedLine);
  }, [markedLine]);

  function getHeight(rowCount: number): number {
    return rowCount * lineHeight + 2 * CODE_PADDING;
  }

  function focusAtInsertionPoint(): void {
    dispatch({ type: 'operationRequested', operation: moveCaretToInsertionPoint });
    focus();
  }

  function recordViewportHeight(height: number): void {
    // A shorter viewport needs no render, unless it limits the input's size.
    if (height > viewportHeight || maxInputArea < Infinity) setViewportHeight(height);
  }

  function recordOffset(offset: number): void {
    setBlockIndex(getLineBlockIndex(offset / lineHeight));
  }

  function recordInputOffset(offset: number): void {
    setInputOffset(offset);
    recordOffset(offset);
  }

  const textSize = {
    width: Math.max(viewportWidth, contentWidth),
    height: getHeight(lineCount),
  };
  const inputSize = getInputSize(textSize, viewportHeight, maxInputArea);
  const isInputScrollable = inputSize !== textSize;
  const inputOffsetStyle = { transform: [{ translateY: isInputScrollable ? -inputOffset : 0 }] };
  const size =
    maxHeight === undefined
      ? styles.filling
      : { height: Math.min(maxHeight, getHeight(Math.max(MIN_LINE_COUNT, lineCount))) };

  const inputProps: CodeInputProps = {
    ref: inputRef,
    state,
    revision,
    runs,
    ...inputSize,
    accessibilityLabel,
    placeholder,
    onChange: (inputState) => dispatch({ type: 'inputChanged', inputState }),
    onChangeSelection: (selection) => dispatch({ type: 'selectionChanged', selection }),
    onChangeFocus: reportInputFocus,
    onChangeOffset: isInputScrollable ? recordInputOffset : undefined,
  };
  return (
    <InputPropsContext value={inputProps}>
      <View style={[styles.container, size, style]}>
        {editor.isEditRefused && <LengthLimitMessage />}
        <RevealingScrollView
          axis="y"
          targetStart={lineIndex * lineHeight}
          targetEnd={getHeight(lineIndex + 1)}
          onChangeViewportSize={recordViewportHeight}
          onChangeOffset={recordOffset}
        >
          {markedLine && (
            <View style={inputOffsetStyle}>
              <LineBand line={markedLine} tone="error" />
            </View>
          )}
          <Pressable
            testID="editor-empty-area"
            accessible={false}
            tabIndex={-1}
            onPress={focusAtInsertionPoint}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.row}>
            <View testID="editor-gutter" style={inputOffsetStyle}>
              {gutter ?? <Gutter lineCount={lineCount} lineRange={lineRange} />}
            </View>
            <RevealingScrollView
              axis="x"
              targetStart={(revealedColumn - CARET_MARGIN_COLUMN_COUNT) * characterWidth}
              targetEnd={(revealedColumn + CARET_MARGIN_COLUMN_COUNT) * characterWidth}
              onChangeViewportSize={setViewportWidth}
            >
              <CurrentCodeInput />
            </RevealingScrollView>
          </View>
        </RevealingScrollView>
      </View>
    </InputPropsContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.codeBackground },
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
}));
