import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Sheet } from '@/components/ui/sheet';
import { BLANK_PROGRAM, createDraft, hasUnsavedCode } from '@/domain/playground/drafts';
import { useOverlay, type OverlayController } from '@/hooks/use-overlay';
import { useAppDispatch } from '@/hooks/use-store';
import { saveSnippet } from '@/store/thunks/snippets';
import type { Draft, Program } from '@/types/learner';

import { ExampleList } from './example-list';
import { SnippetList } from './snippet-list';

export type ProgramMenuName = 'Examples' | 'My snippets';

interface ProgramMenuProps {
  menu: OverlayController<ProgramMenuName>;
  draft: Draft;
  lessonExample?: Program;
  onOpenDraft: (draft: Draft) => void;
}

/** The Examples and My snippets sheets. Opening a program asks before it replaces unsaved code. */
export function ProgramMenu({
  menu,
  draft,
  lessonExample,
  onOpenDraft,
}: ProgramMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const [pendingDraft, setPendingDraft] = useState<Draft | null>(null);
  const unsavedDialog = useOverlay();

  function selectDraft(nextDraft: Draft): void {
    menu.close();
    if (hasUnsavedCode(draft)) setPendingDraft(nextDraft);
    else onOpenDraft(nextDraft);
  }

  function closeDialog(): void {
    unsavedDialog.close();
    setPendingDraft(null);
  }

  function openPendingDraft({ shouldSaveFirst }: { shouldSaveFirst: boolean }): void {
    if (!pendingDraft) return;
    if (shouldSaveFirst) dispatch(saveSnippet(draft, { snippetId: draft.snippetId }));
    // Reopening the snippet that was just saved would bring back its previous code.
    const isSameSnippet = draft.snippetId !== null && draft.snippetId === pendingDraft.snippetId;
    if (!(shouldSaveFirst && isSameSnippet)) onOpenDraft(pendingDraft);
    closeDialog();
  }

  const isSnippetMenu = menu.content === 'My snippets';
  return (
    <>
      <Sheet
        hasList
        title={menu.content ?? ''}
        isVisible={menu.isVisible}
        onClose={menu.close}
        onHidden={pendingDraft ? unsavedDialog.open : undefined}
        footer={
          isSnippetMenu && (
            <Button
              label="New program"
              icon="add"
              tone="primary"
              onPress={() => selectDraft(createDraft(BLANK_PROGRAM))}
            />
          )
        }
      >
        {isSnippetMenu ? (
          <SnippetList
            openSnippetId={draft.snippetId}
            onSelect={(snippet) => selectDraft(createDraft(snippet, snippet.id))}
          />
        ) : (
          <ExampleList
            lessonExample={lessonExample}
            onSelect={(program) => selectDraft(createDraft(program))}
          />
        )}
      </Sheet>
      <Dialog
        title="Save your code first?"
        isVisible={unsavedDialog.isVisible}
        onClose={closeDialog}
        actions={
          <>
            <Button
              label="Save and open"
              tone="primary"
              onPress={() => openPendingDraft({ shouldSaveFirst: true })}
            />
            <Button
              label="Discard and open"
              tone="incorrect"
              isCompact
              onPress={() => openPendingDraft({ shouldSaveFirst: false })}
            />
          </>
        }
      >
        <AppText color="textSecondary">
          The editor has changes that aren’t in My snippets yet.
        </AppText>
      </Dialog>
    </>
  );
}
