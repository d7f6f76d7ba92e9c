import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { FONTS, SPACING } from '@/constants/theme';

import type { PythonRun } from './use-python-run';

type PromptingRun = Pick<
  PythonRun,
  'phase' | 'isAnswerSecret' | 'getAnswerDraft' | 'setAnswerDraft' | 'submitInput'
>;

/** Stays mounted between a program's questions, so that the keyboard stays open. */
export function InputPrompt({ run }: { run: PromptingRun }): ReactNode {
  const [line, setLine] = useState(run.getAnswerDraft);

  function changeLine(text: string): void {
    setLine(text);
    run.setAnswerDraft(text);
  }

  function submitLine(): void {
    if (run.phase !== 'awaitingInput') return;
    run.submitInput(line);
    changeLine('');
  }

  return (
    <Row gap="sm" style={styles.prompt}>
      <Column isFlexible>
        <TextField
          aria-label="Your answer"
          placeholder={run.isAnswerSecret ? 'Hidden as you type' : 'Type your answer'}
          secureTextEntry={run.isAnswerSecret}
          value={line}
          onChangeText={changeLine}
          onSubmitEditing={submitLine}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="send"
          style={styles.input}
        />
      </Column>
      <Button
        label="Send answer"
        icon="return-down-back"
        tone="success"
        isLabelHidden
        isCompact
        onPress={submitLine}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  input: { fontFamily: FONTS.code },
});
