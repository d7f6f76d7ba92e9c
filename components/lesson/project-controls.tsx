import { useState, type ReactNode } from 'react';

import type { Exercise } from '@/components/exercise/use-exercise';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { isSolution, type ProjectBase } from '@/domain/exercise/project';
import { findTrialCallLine } from '@/domain/exercise/trial-calls';

import type { ProjectSnippet } from './use-project-snippet';

const BASE_OPTIONS = [
  { value: false, label: 'My program' },
  { value: true, label: 'Reference' },
];

const SAVE_CHIPS = {
  missing: { label: 'Save to My snippets', icon: 'save-outline' },
  conflict: { label: 'Save to My snippets', icon: 'save-outline' },
  unstored: { label: 'Not saved yet', icon: 'save-outline', isDisabled: true },
  stored: { label: 'Saved to My snippets', icon: 'checkmark', isDisabled: true },
} as const;

interface ProjectBaseSwitchProps {
  isUsingReference: boolean;
  onSwitch: () => void;
}

export function ProjectBaseSwitch({
  isUsingReference,
  onSwitch,
}: ProjectBaseSwitchProps): ReactNode {
  return (
    <Column gap="xs">
      <Card isFlush>
        <SegmentedControl
          label="Version of the program"
          options={BASE_OPTIONS}
          selectedValue={isUsingReference}
          onSelect={(value) => {
            if (value !== isUsingReference) onSwitch();
          }}
        />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {isUsingReference
          ? 'Your own version is kept. The project carries on from whichever passes last.'
          : 'If your earlier code gets in the way, try the reference. Both are kept.'}
      </AppText>
    </Column>
  );
}

interface EarlierCodeNoticeProps {
  exercise: Exercise;
  base: ProjectBase;
  onUseReference: () => void;
}

/** After a failed Check, names a cause that lies in the learner's code from earlier exercises. */
export function EarlierCodeNotice({
  exercise: { step, editor, check },
  base,
  onUseReference,
}: EarlierCodeNoticeProps): ReactNode {
  if (check.report?.result.status !== 'failed' || check.report.code !== editor.code) return null;

  const lineNumber = findTrialCallLine(editor.code, base);
  if (lineNumber !== null) {
    return (
      <Notice
        tone="info"
        icon="bulb"
        message={`Line ${lineNumber} is left from an earlier exercise, and it runs in every test. If it was only for trying things out, remove it.`}
      />
    );
  }
  return (
    isSolution(step, editor.code) && (
      <Notice
        tone="info"
        icon="bulb"
        message="This part is right, so your earlier code is in the way."
        action={{ label: 'Try the reference', onPress: onUseReference }}
      />
    )
  );
}

export function SaveProjectChip({ snippet }: { snippet: ProjectSnippet }): ReactNode {
  const { status, dialog, save } = snippet;
  return (
    <Chip
      {...SAVE_CHIPS[status]}
      onPress={status === 'conflict' ? () => dialog.open('save') : save}
    />
  );
}

interface ReplaceSnippetDialogProps {
  snippet: ProjectSnippet;
  onContinue: () => void;
}

export function ReplaceSnippetDialog({
  snippet,
  onContinue,
}: ReplaceSnippetDialogProps): ReactNode {
  const { title, dialog } = snippet;
  const [shouldContinue, setShouldContinue] = useState(false);
  const isLeaving = dialog.content === 'continue';

  function closeWithAnswer(shouldReplace: boolean): void {
    if (shouldReplace) snippet.save();
    setShouldContinue(isLeaving);
    dialog.close();
  }

  return (
    <Dialog
      title={`Replace “${title}”?`}
      isVisible={dialog.isVisible}
      onClose={dialog.close}
      onHidden={shouldContinue ? onContinue : undefined}
      actions={
        <>
          <Button label="Replace the snippet" tone="danger" onPress={() => closeWithAnswer(true)} />
          {isLeaving && <Button label="Keep the snippet" onPress={() => closeWithAnswer(false)} />}
        </>
      }
    >
      <AppText color="textSecondary">
        Your snippet “{title}” has different code from the program that passed here.
      </AppText>
    </Dialog>
  );
}
