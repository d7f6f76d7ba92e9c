import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { DEFAULT_SNIPPET_TITLE, validateSnippetTitle } from '@/domain/playground/snippet-title';

interface SnippetTitleDialogProps {
  heading: string;
  initialTitle: string;
  isVisible: boolean;
  onClose: () => void;
  onSave: (title: string) => void;
  onSaveCopy?: (title: string) => void;
}

export function SnippetTitleDialog({
  heading,
  initialTitle,
  isVisible,
  onClose,
  onSave,
  onSaveCopy,
}: SnippetTitleDialogProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const title = typedTitle ?? (initialTitle === DEFAULT_SNIPPET_TITLE ? '' : initialTitle);
  const errorMessage = validateSnippetTitle(title);

  function submitTitle(saveTitle: (title: string) => void): void {
    // The dialog can still be tapped while it fades out.
    if (errorMessage || !isVisible) return;
    saveTitle(title);
    onClose();
  }

  return (
    <Dialog
      title={heading}
      isVisible={isVisible}
      onClose={onClose}
      onShown={() => inputRef.current?.focus()}
      onHidden={() => setTypedTitle(null)}
      actions={
        <>
          <Button
            label="Save"
            tone="primary"
            isDisabled={errorMessage !== null}
            onPress={() => submitTitle(onSave)}
          />
          {onSaveCopy && (
            <Button
              label="Save as a new snippet"
              isCompact
              isDisabled={errorMessage !== null}
              onPress={() => submitTitle(onSaveCopy)}
            />
          )}
        </>
      }
    >
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          Title
        </AppText>
        <TextField
          ref={inputRef}
          aria-label="Title"
          placeholder={DEFAULT_SNIPPET_TITLE}
          value={title}
          onChangeText={setTypedTitle}
          onSubmitEditing={() => submitTitle(onSave)}
          enterKeyHint="done"
        />
      </Column>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}
