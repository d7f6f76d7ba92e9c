import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataFileView } from '@/components/files/data-file-view';
import { FileMessage } from '@/components/files/file-message';
import { useFileContent } from '@/components/files/use-file-content';
import { Spinner } from '@/components/ui/spinner';
import { CONTENT_COLUMN } from '@/constants/theme';
import { isSourcePath } from '@/domain/files/file-paths';
import { readEditableText, serializeText } from '@/domain/files/file-text';
import type { ProgramFile } from '@/types/files';

import { SourceEditor, type SourceEditorProps } from './source-editor';

interface FilePaneProps extends Pick<
  SourceEditorProps,
  'getErrorLine' | 'onChangeFocus' | 'onRun' | 'ref'
> {
  file: ProgramFile;
  isTyping: boolean;
  onChangeText: (fileId: string, text: string) => void;
}

/** The editor or viewer of a file other than main.py. */
export function FilePane({
  file,
  isTyping,
  onChangeText,
  ...editorProps
}: FilePaneProps): ReactNode {
  const content = useFileContent(file.content);
  if (content === undefined) {
    return <Spinner label={`Opening ${file.path}`} style={styles.column} />;
  }
  if (content === null) {
    return (
      <FileMessage message="This file can’t be read from storage, so the program can’t run. Restart Snakelet, or delete the file and add it again." />
    );
  }

  const editableText = readEditableText(content);
  const changeText = (text: string): void => {
    if (typeof editableText === 'string') return;
    onChangeText(file.id, serializeText({ ...editableText, text }));
  };
  if (isSourcePath(file.path) && typeof editableText !== 'string') {
    return (
      <SourceEditor
        {...editorProps}
        path={file.path}
        code={editableText.text}
        onChangeCode={changeText}
      />
    );
  }
  return (
    <View style={styles.column}>
      <DataFileView
        file={file}
        content={content}
        editableText={editableText}
        isTyping={isTyping}
        onChangeText={changeText}
        onChangeFocus={editorProps.onChangeFocus}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { ...CONTENT_COLUMN, flex: 1, overflow: 'hidden' } });
