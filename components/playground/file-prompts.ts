import { MAX_ARGUMENT_TEXT_LENGTH } from '@/constants/limits';
import { normalizePath, validatePath } from '@/domain/files/file-paths';
import { listPaths } from '@/domain/files/program-files';
import { formatCount } from '@/domain/format-count';
import { parseArguments } from '@/domain/playground/parse-arguments';
import type { ProgramFile } from '@/types/files';

import type { TextPrompt } from './text-prompt-dialog';
import type { FilesController } from './use-program-files';

function toModulePath(name: string): string {
  const path = normalizePath(name);
  return path === '' ? path : path.replace(/(\.py)?$/i, '.py');
}

export function createModulePrompt({ files, addFile }: FilesController): TextPrompt {
  return {
    title: 'New module',
    fieldLabel: 'Name',
    placeholder: 'helpers.py',
    hint: 'To use helpers.py, write “import helpers” in main.py.',
    submitLabel: 'Create',
    validateText: (name) => validatePath(toModulePath(name), listPaths(files)),
    onSubmit: (name) => addFile(toModulePath(name), ''),
  };
}

export function createTextFilePrompt({ files, addFile }: FilesController): TextPrompt {
  return {
    title: 'New text file',
    fieldLabel: 'Name',
    placeholder: 'notes.txt',
    hint: 'Your program opens it by this name.',
    submitLabel: 'Create',
    validateText: (name) => validatePath(normalizePath(name), listPaths(files)),
    onSubmit: (name) => addFile(normalizePath(name), ''),
  };
}

export function createRenamePrompt(
  { files, renameFile }: FilesController,
  file: ProgramFile,
): TextPrompt {
  const otherPaths = listPaths(files).filter((path) => path !== file.path);
  return {
    title: 'Rename file',
    fieldLabel: 'Name',
    initialText: file.path,
    hint: 'Remember to change the name in your code too.',
    submitLabel: 'Rename',
    validateText: (name) => validatePath(normalizePath(name), otherPaths),
    onSubmit: (name) => renameFile(file.id, normalizePath(name)),
  };
}

function validateArgumentText(text: string): string | null {
  if (text.length > MAX_ARGUMENT_TEXT_LENGTH) {
    return `Arguments can have up to ${formatCount(MAX_ARGUMENT_TEXT_LENGTH, 'character')}.`;
  }
  return parseArguments(text) ? null : 'A quote isn’t closed, or the text ends with a backslash.';
}

export function createArgumentsPrompt(
  argumentText: string,
  onChange: (argumentText: string) => void,
): TextPrompt {
  return {
    title: 'Command-line arguments',
    fieldLabel: 'Arguments',
    placeholder: 'notes.txt --top 3',
    initialText: argumentText,
    hint: 'Your program finds them in sys.argv. Put quotes around one that has spaces.',
    submitLabel: 'Save',
    validateText: validateArgumentText,
    onSubmit: (text) => onChange(text.trim()),
  };
}
