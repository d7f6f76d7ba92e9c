import type { ReactNode } from 'react';

import { getSuggestedTitle } from '@/domain/playground/drafts';
import type { OverlayController } from '@/hooks/use-overlay';
import type { Draft } from '@/types/learner';

import { SnippetTitleDialog, type SnippetTitleDialogProps } from './snippet-title-dialog';

interface SaveDraftDialogProps extends Pick<
  SnippetTitleDialogProps,
  'heading' | 'message' | 'saveLabel' | 'extraAction'
> {
  /** Holds the draft as it was when the dialog opened, so the buttons stay while it fades out. */
  dialog: OverlayController<Draft>;
  /** A null `snippetId` creates a snippet. */
  onSave: (title: string, snippetId: string | null) => void;
}

/** Saves a draft as a new snippet, or over its own snippet through a button that names it. */
export function SaveDraftDialog({
  dialog,
  onSave,
  ...dialogProps
}: SaveDraftDialogProps): ReactNode {
  const draft = dialog.content;
  return (
    <SnippetTitleDialog
      {...dialogProps}
      initialTitle={draft ? getSuggestedTitle(draft) : ''}
      isVisible={dialog.isVisible}
      onClose={dialog.close}
      onSave={(title) => onSave(title, null)}
      onReplace={draft?.snippetId ? (title) => onSave(title, draft.snippetId) : undefined}
    />
  );
}
