import { MAX_CODE_LENGTH, MAX_SNIPPET_TITLE_LENGTH } from '@/constants/limits';
import { isSourcePath, splitExtension } from '@/domain/files/file-paths';
import { readEditableText } from '@/domain/files/file-text';
import { formatCount } from '@/domain/format-count';
import type { Program } from '@/types/learner';
import type { FileContent } from '@/types/python';

import { normalizeSnippetTitle } from './snippet-title';

/** The program that a picked .py file holds, titled with the file's name. */
export function readImportedProgram(
  name: string,
  content: FileContent,
): Program | { errorMessage: string } {
  if (!isSourcePath(name)) {
    return {
      errorMessage: `“${name}” isn’t a .py file. To add it to a program, tap + beside main.py.`,
    };
  }
  const editableText = readEditableText(content);
  if (editableText === 'too_long') {
    const limit = formatCount(MAX_CODE_LENGTH, 'character');
    return { errorMessage: `“${name}” is too long. A program can have up to ${limit}.` };
  }
  if (typeof editableText === 'string') {
    return { errorMessage: `“${name}” isn’t UTF-8 text. Save it as UTF-8 and import it again.` };
  }
  const title = Array.from(splitExtension(name)[0]).slice(0, MAX_SNIPPET_TITLE_LENGTH).join('');
  return { title: normalizeSnippetTitle(title), code: editableText.text };
}
