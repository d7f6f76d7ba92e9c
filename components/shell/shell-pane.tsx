import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputPrompt } from '@/components/console/input-prompt';
import { useShellSession, useShellState } from '@/hooks/use-shell-session';

import { EntryField } from './entry-field';
import { ShellKeyBar } from './shell-key-bar';
import { ShellTranscript } from './shell-transcript';
import { useEntryEditor } from './use-entry-editor';

interface ShellPaneProps {
  /** Reports whether the learner is typing an entry or an answer. */
  onChangeFocus: (isFocused: boolean) => void;
}

export function ShellPane({ onChangeFocus }: ShellPaneProps): ReactNode {
  const session = useShellSession();
  const { phase, isInteracting, isAnswerSecret } = useShellState();
  const entryEditor = useEntryEditor();
  const { editor } = entryEditor;
  const isFocused = editor.isFocused || isInteracting;

  useEffect(() => {
    if (session.runner.getState() === 'idle') void session.runner.start();
  }, [session]);

  useLayoutEffect(() => {
    onChangeFocus(isFocused);
    return () => onChangeFocus(false);
  }, [isFocused, onChangeFocus]);

  // The answer field hands the keyboard back when its entry ends.
  const wasInteracting = useRef(false);
  const focusEntryField = useEffectEvent(editor.focus);
  useLayoutEffect(() => {
    if (wasInteracting.current && !isInteracting) focusEntryField();
    wasInteracting.current = isInteracting;
  }, [isInteracting]);

  return (
    <>
      <View style={styles.terminal}>
        <ShellTranscript />
        {!isInteracting && <EntryField editor={editor} isBusy={phase !== 'idle'} />}
      </View>
      {isInteracting && (
        <InputPrompt
          run={{
            phase,
            isAnswerSecret,
            submitInput: session.submitInput,
            getAnswerDraft: () => session.getDraft('answer'),
            setAnswerDraft: (text) => session.setDraft('answer', text),
          }}
        />
      )}
      {editor.isFocused && <ShellKeyBar {...entryEditor} />}
    </>
  );
}

const styles = StyleSheet.create({ terminal: { flex: 1, overflow: 'hidden' } });
