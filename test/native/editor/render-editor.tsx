import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { CodeEditor } from '@/components/editor/code-editor';
import { KeyBar } from '@/components/editor/key-bar';
import { NativeCodeInput } from '@/components/editor/native-code-input';
import { useCodeEditor } from '@/components/editor/use-code-editor';
import { Button } from '@/components/ui/button';
import { ServicesContext } from '@/hooks/use-services';
import { parseState } from '@/test/unit/editor/state-notation';

const SERVICES = { CodeInput: NativeCodeInput };

export const { setSelection, clear, focus, blur } = TextInput.prototype;

function EditorScreen({ initialState, onChangeCode, ...editorProps }) {
  const editor = useCodeEditor({
    initialCode: initialState.text,
    initialCaretOffset: initialState.selection.start,
    onChangeCode,
  });
  const action = <Button label="Reset" onPress={() => editor.replaceCode('pass')} />;
  return (
    <ServicesContext value={SERVICES}>
      <CodeEditor editor={editor} accessibilityLabel="Code" {...editorProps} />
      {editor.isFocused && <KeyBar editor={editor} action={action} />}
    </ServicesContext>
  );
}

export function advanceTime(durationMs = 50) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function getInput() {
  return screen.getByLabelText('Code');
}

export function getRenderedText(node = getInput()) {
  return typeof node === 'string' ? node : node.children.map(getRenderedText).join('');
}

export function renderEditor(notation, editorProps = {}) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const props = { initialState: parseState(notation), onChangeCode: jest.fn() };
  render(<EditorScreen {...props} {...editorProps} />, { wrapper: NavigationContainer });
  advanceTime();
  return {
    onChangeCode: props.onChangeCode,
    setEditorProps: (newProps) => screen.rerender(<EditorScreen {...props} {...newProps} />),
  };
}

/** Asynchronous because the key bar's icons load their font. */
export async function focusInput() {
  await act(async () => fireEvent(getInput(), 'focus'));
}

/** TextInput calls `onChange` and then `onChangeText` for one native event. */
export function sendChangeEvent(notation) {
  const nativeEvent = parseState(notation);
  fireEvent(getInput(), 'change', { nativeEvent });
  fireEvent.changeText(getInput(), nativeEvent.text);
}

export function sendSelectionEvent(start, end = start) {
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

/** Both platforms send the change, then its selection. `notation` is the input's new content. */
export function sendEdit(notation) {
  sendChangeEvent(notation);
  sendSelectionEvent(notation.indexOf('|'));
}
