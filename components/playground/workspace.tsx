import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { IconButton } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { createDraft } from '@/domain/playground/drafts';
import { useOverlay } from '@/hooks/use-overlay';
import type { Draft, Program } from '@/types/learner';

import { DocumentBar } from './document-bar';
import { ProgramEditor } from './program-editor';
import { ProgramMenu, type ProgramMenuName } from './program-menu';
import { SaveDraftDialog } from './save-draft-dialog';
import { SuggestedExamples } from './suggested-examples';
import type { DraftController } from './use-draft';

interface WorkspaceProps {
  draftController: DraftController;
  /** Set when the workspace was opened by "Try it". */
  lessonExample?: Program;
}

export function Workspace({ draftController, lessonExample }: WorkspaceProps): ReactNode {
  const { selectDraft, getDraft, documentKey, openDraft, saveDraft } = draftController;
  const menu = useOverlay<ProgramMenuName>();
  const saveDialog = useOverlay<Draft>();
  const [isShellFocused, setIsShellFocused] = useState(false);
  const { top } = useSafeAreaInsets();
  const saveButton = (
    <IconButton
      label="Save snippet"
      icon="save-outline"
      onPress={() => saveDialog.open(getDraft())}
    />
  );

  return (
    <Screen>
      {isShellFocused ? (
        <View style={{ height: top }} />
      ) : (
        <Header
          title="Playground"
          leading={lessonExample ? <BackButton /> : saveButton}
          trailing={<SearchButton />}
        />
      )}
      <ProgramEditor
        key={documentKey}
        draftController={draftController}
        isShellFocused={isShellFocused}
        onChangeShellFocus={setIsShellFocused}
        hasBottomInset={lessonExample !== undefined}
        suggestions={<SuggestedExamples onSelect={(example) => openDraft(createDraft(example))} />}
        toolbar={
          <DocumentBar
            selectDraft={selectDraft}
            leading={lessonExample && saveButton}
            onOpenMenu={menu.open}
          />
        }
      />
      <ProgramMenu menu={menu} draftController={draftController} lessonExample={lessonExample} />
      <SaveDraftDialog
        heading="Save snippet"
        saveLabel={saveDialog.content?.snippetId ? 'Save as a new snippet' : 'Save'}
        dialog={saveDialog}
        onSave={saveDraft}
      />
    </Screen>
  );
}
