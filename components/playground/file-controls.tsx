import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/dialog';
import { HideableView } from '@/components/ui/hideable-view';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { MAIN_PATH } from '@/domain/files/file-paths';
import { listPaths } from '@/domain/files/program-files';
import { useOverlay } from '@/hooks/use-overlay';
import type { ProgramFile } from '@/types/files';

import { AddFileMenu } from './add-file-menu';
import { ArgumentsBar } from './arguments-bar';
import { createArgumentsPrompt, createRenamePrompt } from './file-prompts';
import { FileTabs } from './file-tabs';
import { TextPromptDialog, type TextPrompt } from './text-prompt-dialog';
import type { FilesController } from './use-program-files';

interface FileControlsProps {
  /** Does not apply to an open overlay, which iOS would dismiss inside a hidden view. */
  isVisible: boolean;
  filesController: FilesController;
  errorPath: string | null;
  argumentText: string;
  onChangeArguments: (argumentText: string) => void;
}

/** The file tabs and the arguments, with their menus and dialogs. */
export function FileControls({
  isVisible,
  filesController,
  errorPath,
  argumentText,
  onChangeArguments,
}: FileControlsProps): ReactNode {
  const { files, selectedFile, selectPath, deleteFile } = filesController;
  // Without a file, the menu offers to add one.
  const menu = useOverlay<ProgramFile | null>();
  const promptDialog = useOverlay<TextPrompt>();
  const deleteDialog = useOverlay<ProgramFile>();
  const [openNextDialog, setOpenNextDialog] = useState<() => void>();
  const argumentsPrompt = createArgumentsPrompt(argumentText, onChangeArguments);
  const menuFile = menu.content;

  function openMenu(file: ProgramFile | null): void {
    setOpenNextDialog(undefined);
    menu.open(file);
  }

  function replaceMenu(openDialog: () => void): void {
    setOpenNextDialog(() => openDialog);
    menu.close();
  }

  function openPrompt(prompt: TextPrompt): void {
    replaceMenu(() => promptDialog.open(prompt));
  }

  function confirmDeletion(): void {
    if (deleteDialog.content) deleteFile(deleteDialog.content.id);
    deleteDialog.close();
  }

  return (
    <>
      <HideableView isVisible={isVisible}>
        <FileTabs
          paths={listPaths(files)}
          selectedPath={selectedFile?.path ?? MAIN_PATH}
          errorPath={files.length > 0 ? errorPath : null}
          onSelect={selectPath}
          onOpenAddMenu={() => openMenu(null)}
          onOpenFileMenu={() => openMenu(selectedFile ?? null)}
        />
        {argumentText !== '' && !selectedFile && (
          <ArgumentsBar
            argumentText={argumentText}
            onPress={() => promptDialog.open(argumentsPrompt)}
          />
        )}
      </HideableView>
      <Sheet
        title={menuFile?.path ?? 'Add to this program'}
        isVisible={menu.isVisible}
        onClose={menu.close}
        onHidden={openNextDialog}
      >
        {menuFile ? (
          <ListGroup>
            <ListRow
              label={`Rename ${menuFile.path}`}
              title="Rename"
              leading={<Icon name="pencil-outline" />}
              onPress={() => openPrompt(createRenamePrompt(filesController, menuFile))}
            />
            <ListRow
              label={`Delete ${menuFile.path}`}
              title="Delete"
              titleColor="dangerText"
              leading={<Icon name="trash-outline" color="dangerText" />}
              onPress={() => replaceMenu(() => deleteDialog.open(menuFile))}
            />
          </ListGroup>
        ) : (
          <AddFileMenu
            filesController={filesController}
            argumentsPrompt={argumentsPrompt}
            onOpenPrompt={openPrompt}
            onClose={menu.close}
          />
        )}
      </Sheet>
      {promptDialog.content && (
        <TextPromptDialog
          {...promptDialog.content}
          isVisible={promptDialog.isVisible}
          onClose={promptDialog.close}
        />
      )}
      <ConfirmDialog
        title="Delete this file?"
        message={`“${deleteDialog.content?.path}” will be removed from this program.`}
        confirmLabel="Delete"
        isVisible={deleteDialog.isVisible}
        onClose={deleteDialog.close}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
