import type { ReactNode } from 'react';

import { KeyBar } from '@/components/editor/key-bar';
import { KeyButton } from '@/components/editor/key-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { EditorState } from '@/domain/editor/editor-state';
import { useShellState } from '@/hooks/use-shell-session';

import type { EntryEditor } from './use-entry-editor';

const NEXT_KEY = { label: 'Next entry', icon: 'arrow-down' } as const;
const PREVIOUS_KEY = { label: 'Previous entry', icon: 'arrow-up' } as const;

function prependText(prefix: string, { text, selection }: EditorState): EditorState {
  return {
    text: prefix + text,
    selection: { start: prefix.length + selection.start, end: prefix.length + selection.end },
  };
}

/** The editor's key bar, which completes an entry as if it followed the namespace's definitions. */
export function ShellKeyBar({
  editor,
  submitLine,
  showPreviousEntry,
  showNextEntry,
}: EntryEditor): ReactNode {
  const { namespaceOutline, history } = useShellState();
  return (
    <KeyBar
      editor={{ ...editor, state: prependText(namespaceOutline, editor.state) }}
      action={
        <Row gap="xs">
          {showNextEntry && <KeyButton definition={NEXT_KEY} onPress={showNextEntry} />}
          {history.length > 0 && (
            <KeyButton
              definition={PREVIOUS_KEY}
              isDisabled={!showPreviousEntry}
              onPress={() => showPreviousEntry?.()}
            />
          )}
          <Button
            label="Enter"
            icon="return-down-back"
            tone="success"
            isLabelHidden
            isCompact
            onPress={submitLine}
          />
        </Row>
      }
    />
  );
}
