import { useRef, type RefObject } from 'react';

import type { FixTarget } from '@/components/console/fix-offer';
import { MAIN_PATH } from '@/domain/files/file-paths';
import { readEditableText, serializeText } from '@/domain/files/file-text';
import { findFile } from '@/domain/files/program-files';
import { useFileStore } from '@/hooks/use-file-store';
import { useAppSelector } from '@/hooks/use-store';

import type { DraftController } from './use-draft';
import type { FilesController } from './use-program-files';

/** Lets a fix edit the file at `errorPath`. Its editor, while mounted, must fill `editorRef`. */
export function useFixTarget(
  selectDraft: DraftController['selectDraft'],
  errorPath: string | null,
  { files, isTyping, selectPath, changeText }: FilesController,
): [target: FixTarget | null, editorRef: RefObject<FixTarget | null>] {
  const fileStore = useFileStore();
  const editorRef = useRef<FixTarget>(null);
  const mainCode = useAppSelector((state) => (isTyping ? undefined : selectDraft(state).code));
  const file = findFile(files, errorPath ?? MAIN_PATH);
  // The run has read every file, so the store has its content.
  const content = !isTyping && file && fileStore.getCachedContent(file.content);
  const fileText = content ? readEditableText(content) : undefined;
  const editableText = typeof fileText === 'object' ? fileText : undefined;
  const code = errorPath === MAIN_PATH ? mainCode : editableText?.text;
  if (isTyping || errorPath === null || code === undefined) return [null, editorRef];

  const replaceCode: FixTarget['replaceCode'] = (text, caretOffset) => {
    if (editorRef.current) editorRef.current.replaceCode(text, caretOffset);
    else if (file && editableText) changeText(file.id, serializeText({ ...editableText, text }));
    selectPath(errorPath);
  };
  return [{ code, replaceCode }, editorRef];
}
