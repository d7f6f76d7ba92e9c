import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { Text, View } from 'react-native';

import { ColoredRuns } from '@/components/code/colored-runs';
import { CODE_PADDING, useCodeMetrics } from '@/components/code/use-code-metrics';
import { FONTS } from '@/constants/theme';
import { createEditorState } from '@/domain/editor/editor-state';
import { useTheme } from '@/hooks/use-theme';
import type { CodeInputProps } from '@/services/code-input';

/** Unlike a phone, react-native-web renders every nested `Text` again along with the outer one. */
const RunsContext = createContext<CodeInputProps['runs']>([]);

function CurrentRuns(): ReactNode {
  return <ColoredRuns runs={use(RunsContext)} />;
}

/** A transparent textarea over coloured text, since react-native-web's input takes no children. */
export function BrowserCodeInput({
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
}: CodeInputProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = useCodeMetrics();
  const textareaRef = useRef<HTMLTextAreaElement>(null);

  useImperativeHandle(ref, () => ({
    focus: () => textareaRef.current?.focus({ preventScroll: true }),
    blur: () => textareaRef.current?.blur(),
  }));

  const sendState = useEffectEvent(() => {
    if (!textareaRef.current) return;
    textareaRef.current.value = state.text;
    textareaRef.current.setSelectionRange(state.selection.start, state.selection.end);
  });
  useLayoutEffect(() => sendState(), [revision]);

  const reportSelection = useEffectEvent((textarea: HTMLTextAreaElement) => {
    onChangeSelection({ start: textarea.selectionStart, end: textarea.selectionEnd });
  });

  function reportText(textarea: HTMLTextAreaElement): void {
    onChange(createEditorState(textarea.value, textarea.selectionEnd));
  }

  const prepareInput = useEffectEvent((event: InputEvent, textarea: HTMLTextAreaElement) => {
    // `selectionchange` is asynchronous, so it can arrive after the input that depends on it.
    reportSelection(textarea);
    if (event.inputType !== 'insertText' || !event.data?.includes('\n')) return;
    // Chromium would send one input event per line, where a phone sends one in all.
    event.preventDefault();
    textarea.setRangeText(event.data, textarea.selectionStart, textarea.selectionEnd, 'end');
    reportText(textarea);
  });

  useEffect(() => {
    const textarea = textareaRef.current;
    if (!textarea) return undefined;
    const controller = new AbortController();
    const options = { signal: controller.signal, capture: true };
    textarea.addEventListener('beforeinput', (event) => prepareInput(event, textarea), options);
    document.addEventListener('selectionchange', () => reportSelection(textarea), options);
    document.addEventListener('mousedown', (event) => preventBlur(event, textarea), options);
    return () => controller.abort();
  }, []);

  const isEmpty = state.text === '';
  const font = { fontFamily: FONTS.code, fontSize };
  return (
    <View style={{ width, height, paddingTop: CODE_PADDING }}>
      <RunsContext value={runs}>
        <Text
          aria-hidden
          style={[font, { lineHeight, color: isEmpty ? colors.codeComment : colors.codeText }]}
        >
          {isEmpty ? placeholder : <CurrentRuns />}
        </Text>
      </RunsContext>
      <textarea
        ref={textareaRef}
        aria-label={accessibilityLabel}
        autoCapitalize="none"
        autoCorrect="off"
        spellCheck={false}
        wrap="off"
        onInput={(event) => reportText(event.currentTarget)}
        onFocus={() => onChangeFocus(true)}
        onBlur={() => onChangeFocus(false)}
        style={{
          ...TEXTAREA_STYLE,
          ...font,
          lineHeight: `${lineHeight}px`,
          caretColor: colors.link,
        }}
      />
    </View>
  );
}

/** As on a phone, a press takes the focus from `textarea` only if it is on another text input. */
function preventBlur(event: MouseEvent, textarea: HTMLTextAreaElement): void {
  const isOnInput = event.target instanceof Element && event.target.matches('input, textarea');
  if (document.activeElement === textarea && !isOnInput) event.preventDefault();
}

const TEXTAREA_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `${CODE_PADDING}px 0 0`,
  border: 'none',
  outline: 'none',
  overflow: 'hidden',
  resize: 'none',
  background: 'transparent',
  WebkitTextFillColor: 'transparent',
};
