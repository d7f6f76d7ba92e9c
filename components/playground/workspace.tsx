import type { ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { IconButton } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOverlay } from '@/hooks/use-overlay';
import type { Program } from '@/types/learner';

import { DocumentBar } from './document-bar';
import { ProgramEditor } from './program-editor';
import { ProgramMenu, type ProgramMenuName } from './program-menu';
import { SnippetTitleDialog } from './snippet-title-dialog';
import type { DraftController } from './use-draft';

interface WorkspaceProps {
  draftController: DraftController;
  /** Set when the workspace was opened by "Try it". */
  lessonExample?: Program;
}

export function Workspace({ draftController, lessonExample }: WorkspaceProps): ReactNode {
  const { draft, documentKey, changeCode, openDraft, saveDraft } = draftController;
  const menu = useOverlay<ProgramMenuName>();
  const saveDialog = useOverlay();
  const saveButton = (
    <IconButton label="Save snippet" icon="save-outline" onPress={saveDialog.open} />
  );

  return (
    <Screen>
      <Header
        title="Playground"
        leading={lessonExample ? <BackButton /> : saveButton}
        trailing={<SearchButton />}
      />
      <ProgramEditor
        key={documentKey}
        program={draft}
        onChangeCode={changeCode}
        hasBottomInset={lessonExample !== undefined}
        toolbar={
          <DocumentBar draft={draft} leading={lessonExample && saveButton} onOpenMenu={menu.open} />
        }
      />
      <ProgramMenu
        menu={menu}
        draft={draft}
        lessonExample={lessonExample}
        onOpenDraft={openDraft}
      />
      <SnippetTitleDialog
        heading="Save snippet"
        initialTitle={draft.title}
        isVisible={saveDialog.isVisible}
        onClose={saveDialog.close}
        onSave={(title) => saveDraft(title, draft.snippetId)}
        onSaveCopy={draft.snippetId ? (title) => saveDraft(title, null) : undefined}
      />
    </Screen>
  );
}
