import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { ACCENT_COLORS } from '@/constants/colors';
import { MAX_FILE_BYTES } from '@/constants/limits';
import { chooseUnusedPath } from '@/domain/files/file-paths';
import { countBytes } from '@/domain/files/file-text';
import { findFile, listPaths, validateFileLimits } from '@/domain/files/program-files';
import { formatByteCount } from '@/domain/format-count';
import type { PickedFile } from '@/services/file-picker';
import type { IconName } from '@/types/icon';

import { createModulePrompt, createTextFilePrompt } from './file-prompts';
import type { TextPrompt } from './text-prompt-dialog';
import { useFileImport } from './use-file-import';
import type { FilesController } from './use-program-files';

interface AddFileMenuProps {
  filesController: FilesController;
  argumentsPrompt: TextPrompt;
  onOpenPrompt: (prompt: TextPrompt) => void;
  onClose: () => void;
}

/** The content of the sheet that the tab strip's plus button opens. */
export function AddFileMenu({
  filesController,
  argumentsPrompt,
  onOpenPrompt,
  onClose,
}: AddFileMenuProps): ReactNode {
  const { files, addFile } = filesController;
  const [duplicateFile, setDuplicateFile] = useState<PickedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function addPickedFile(path: string, { base64 }: PickedFile): void {
    const message = validateFileLimits(files, path, countBytes({ base64 }));
    setErrorMessage(message);
    if (message) return;
    setDuplicateFile(null);
    addFile(path, { base64 });
    onClose();
  }

  function addUnderUnusedPath(file: PickedFile): void {
    addPickedFile(chooseUnusedPath(file.name, listPaths(files)), file);
  }

  function openNewFilePrompt(prompt: TextPrompt): void {
    const message = validateFileLimits(files, '', 0);
    setErrorMessage(message);
    if (!message) onOpenPrompt(prompt);
  }

  const { isImporting, importFile } = useFileImport(
    (file) => (findFile(files, file.name) ? setDuplicateFile(file) : addUnderUnusedPath(file)),
    setErrorMessage,
  );

  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {duplicateFile ? (
        <Notice tone="info" message={`This program already has “${duplicateFile.name}”.`}>
          <Button
            label="Keep both"
            tone="primary"
            onPress={() => addUnderUnusedPath(duplicateFile)}
          />
          <Button
            label="Replace it"
            tone="danger"
            onPress={() => addPickedFile(duplicateFile.name, duplicateFile)}
          />
        </Notice>
      ) : (
        <ListGroup>
          <MenuRow
            title="Import a file"
            subtitle={`Any kind, up to ${formatByteCount(MAX_FILE_BYTES)}`}
            icon="download"
            accent="orange"
            trailing={isImporting && <Spinner label="Importing" />}
            onPress={importFile}
          />
          <MenuRow
            title="New module"
            subtitle="Python that main.py can import"
            icon="code-slash"
            accent="blue"
            onPress={() => openNewFilePrompt(createModulePrompt(filesController))}
          />
          <MenuRow
            title="New text file"
            subtitle="Data that you type or paste"
            icon="document-text"
            accent="purple"
            onPress={() => openNewFilePrompt(createTextFilePrompt(filesController))}
          />
          <MenuRow
            title="Arguments"
            subtitle="What you’d type after python main.py"
            icon="terminal"
            accent="cyan"
            onPress={() => onOpenPrompt(argumentsPrompt)}
          />
        </ListGroup>
      )}
    </>
  );
}

interface MenuRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  accent: keyof typeof ACCENT_COLORS;
  trailing?: ReactNode;
  onPress: () => void;
}

function MenuRow({ icon, accent, ...rowProps }: MenuRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      label={`${rowProps.title}. ${rowProps.subtitle}`}
      leading={<IconTile icon={icon} accentColor={ACCENT_COLORS[accent]} size={36} />}
    />
  );
}
