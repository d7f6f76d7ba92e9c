import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { FONTS } from '@/constants/theme';

export interface TextPrompt {
  title: string;
  fieldLabel: string;
  placeholder?: string;
  hint?: string;
  initialText?: string;
  submitLabel: string;
  /** Returns the message to show, or null when `text` is accepted. */
  validateText: (text: string) => string | null;
  onSubmit: (text: string) => void;
}

interface TextPromptDialogProps extends TextPrompt {
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for one line that Python will see: a file name or arguments. */
export function TextPromptDialog({
  title,
  fieldLabel,
  placeholder,
  hint,
  initialText = '',
  submitLabel,
  validateText,
  onSubmit,
  isVisible,
  onClose,
}: TextPromptDialogProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const text = typedText ?? initialText;

  function changeText(newText: string | null): void {
    setTypedText(newText);
    setErrorMessage(null);
  }

  function submitText(): void {
    // The dialog can still be tapped while it fades out.
    if (!isVisible) return;
    const message = validateText(text);
    setErrorMessage(message);
    if (message) return;
    onSubmit(text);
    onClose();
  }

  return (
    <Dialog
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onShown={() => inputRef.current?.focus()}
      onHidden={() => changeText(null)}
      actions={<Button label={submitLabel} tone="primary" onPress={submitText} />}
    >
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          {fieldLabel}
        </AppText>
        <TextField
          ref={inputRef}
          aria-label={fieldLabel}
          placeholder={placeholder}
          value={text}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={submitText}
          style={styles.field}
        />
      </Column>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {errorMessage === null && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ field: { fontFamily: FONTS.code } });
