import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import {
  DEFAULT_SNIPPET_TITLE,
  normalizeSnippetTitle,
  validateSnippetTitle,
} from '@/domain/playground/snippet-title';

export interface SnippetTitleDialogProps {
  heading: string;
  /** Shown above the field. With it the keyboard stays closed, so that it can be read. */
  message?: ReactNode;
  initialTitle: string;
  saveLabel?: string;
  /** Offers to overwrite the snippet that is called `initialTitle`. */
  onReplace?: (title: string) => void;
  /** A further button, above Cancel. */
  extraAction?: ReactNode;
  isVisible: boolean;
  onClose: () => void;
  onSave: (title: string) => void;
}

export function SnippetTitleDialog({
  heading,
  message,
  initialTitle,
  saveLabel = 'Save',
  onReplace,
  extraAction,
  isVisible,
  onClose,
  onSave,
}: SnippetTitleDialogProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const title = typedTitle ?? (initialTitle === DEFAULT_SNIPPET_TITLE ? '' : initialTitle);
  const errorMessage = validateSnippetTitle(title);
  const isReplaceSuggested = onReplace && normalizeSnippetTitle(title) === initialTitle;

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
      onShown={message ? undefined : () => inputRef.current?.focus()}
      onHidden={() => setTypedTitle(null)}
      actions={
        <>
          <Button
            label={saveLabel}
            tone={isReplaceSuggested ? 'neutral' : 'primary'}
            isCompact={onReplace !== undefined}
            isDisabled={errorMessage !== null}
            onPress={() => submitTitle(onSave)}
          />
          {onReplace && (
            <Button
              label={`Replace “${initialTitle}”`}
              tone={isReplaceSuggested ? 'primary' : 'neutral'}
              isCompact
              isDisabled={errorMessage !== null}
              onPress={() => submitTitle(() => onReplace(title.trim() || initialTitle))}
            />
          )}
          {extraAction}
        </>
      }
    >
      {message}
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          Title
        </AppText>
        <TextField
          ref={inputRef}
          aria-label="Title"
          placeholder={DEFAULT_SNIPPET_TITLE}
          value={title}
          selectTextOnFocus
          onChangeText={setTypedTitle}
          // Only the button that names a snippet replaces it.
          onSubmitEditing={isReplaceSuggested ? undefined : () => submitTitle(onSave)}
          enterKeyHint="done"
        />
      </Column>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}
