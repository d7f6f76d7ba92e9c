import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import {
  BLANK_PROGRAM,
  createDraft,
  hasUnsavedChanges,
  listChangedPaths,
} from '@/domain/playground/drafts';
import { useOverlay, type OverlayController } from '@/hooks/use-overlay';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program } from '@/types/learner';

import { CodePreview } from './code-preview';
import { ExampleList } from './example-list';
import { ImportProgramButton } from './import-program-button';
import { SaveDraftDialog } from './save-draft-dialog';
import { SnippetList } from './snippet-list';
import type { DraftController } from './use-draft';

export type ProgramMenuName = 'Examples' | 'My snippets';

interface ProgramMenuProps {
  menu: OverlayController<ProgramMenuName>;
  draftController: DraftController;
  lessonExample?: Program;
}

/** The Examples and My snippets sheets. Opening a program asks before it replaces unsaved work. */
export function ProgramMenu({ menu, draftController, lessonExample }: ProgramMenuProps): ReactNode {
  const { selectDraft, getDraft, openDraft, saveDraft } = draftController;
  const openSnippetId = useAppSelector((state) => selectDraft(state).snippetId);
  const dispatch = useAppDispatch();
  const [pendingDraft, setPendingDraft] = useState<Draft | null>(null);
  const unsavedDialog = useOverlay<Draft>();

  function requestDraft(nextDraft: Draft): void {
    menu.close();
    if (hasUnsavedChanges(getDraft())) setPendingDraft(nextDraft);
    else openDraft(nextDraft);
  }

  function importProgram(program: Program): void {
    requestDraft(createDraft(program, dispatch(saveSnippet(program))));
  }

  function closeDialog(): void {
    unsavedDialog.close();
    setPendingDraft(null);
  }

  function saveAndOpen(title: string, snippetId: string | null): void {
    saveDraft(title, snippetId);
    // Reopening the snippet that was just replaced would bring back its previous code.
    const isSameSnippet = snippetId !== null && snippetId === pendingDraft?.snippetId;
    if (pendingDraft && !isSameSnippet) openDraft(pendingDraft);
  }

  function discardAndOpen(): void {
    if (pendingDraft) openDraft(pendingDraft);
    closeDialog();
  }

  const changedPaths = unsavedDialog.content ? listChangedPaths(unsavedDialog.content) : [];
  const isSnippetMenu = menu.content === 'My snippets';
  return (
    <>
      <Sheet
        hasList
        title={menu.content ?? ''}
        isVisible={menu.isVisible}
        onClose={menu.close}
        onHidden={pendingDraft ? () => unsavedDialog.open(getDraft()) : undefined}
        footer={
          isSnippetMenu && (
            <>
              <ImportProgramButton onImport={importProgram} />
              <Button
                label="New program"
                icon="add"
                tone="primary"
                onPress={() => requestDraft(createDraft(BLANK_PROGRAM))}
              />
            </>
          )
        }
      >
        {isSnippetMenu ? (
          <SnippetList
            openSnippetId={openSnippetId}
            onSelect={(snippet) => requestDraft(createDraft(snippet, snippet.id))}
          />
        ) : (
          <ExampleList
            lessonExample={lessonExample}
            onSelect={(program) => requestDraft(createDraft(program))}
          />
        )}
      </Sheet>
      <SaveDraftDialog
        heading="Save your code first?"
        message={
          <Column gap="xs">
            <AppText variant="bodySmall" color="textSecondary">
              {unsavedDialog.content?.snippetId
                ? 'Keep your changes as a new snippet, or replace the old one.'
                : 'This program isn’t in My snippets yet.'}
            </AppText>
            <CodePreview code={unsavedDialog.content?.code ?? ''} />
            {changedPaths.length > 0 && (
              <AppText
                variant="bodySmall"
                numberOfLines={3}
              >{`Changed files: ${changedPaths.join(', ')}`}</AppText>
            )}
          </Column>
        }
        saveLabel="Save and open"
        extraAction={
          <Button label="Discard and open" tone="incorrect" isCompact onPress={discardAndOpen} />
        }
        dialog={{ ...unsavedDialog, close: closeDialog }}
        onSave={saveAndOpen}
      />
    </>
  );
}
