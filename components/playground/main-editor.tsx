import type { ReactNode } from 'react';

import { MAIN_PATH } from '@/domain/files/file-paths';
import { useAppSelector } from '@/hooks/use-store';

import { SourceEditor, type SourceEditorProps } from './source-editor';
import type { DraftController } from './use-draft';

type MainEditorProps = Omit<SourceEditorProps, 'path' | 'code'> &
  Pick<DraftController, 'selectDraft'>;

/** The editor of main.py. It alone selects the code, so a keystroke renders nothing around it. */
export function MainEditor({ selectDraft, ...editorProps }: MainEditorProps): ReactNode {
  const code = useAppSelector((state) => selectDraft(state).code);
  return <SourceEditor {...editorProps} path={MAIN_PATH} code={code} />;
}
