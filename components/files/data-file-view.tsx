import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { MAX_CODE_LENGTH } from '@/constants/limits';
import { getPictureMediaType, isTablePath } from '@/domain/files/file-paths';
import type { EditableText, ReadOnlyReason } from '@/domain/files/file-text';
import { isDelimited } from '@/domain/files/table';
import { formatByteCount, formatNumber } from '@/domain/format-count';
import type { ProgramFile } from '@/types/files';
import type { FileContent } from '@/types/python';

import { FileBar } from './file-bar';
import { FileMessage } from './file-message';
import { ImageView } from './image-view';
import { LongTextView } from './long-text-view';
import { PlainTextEditor } from './plain-text-editor';
import { TableView } from './table-view';

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  too_long: `Read-only: it has over ${formatNumber(MAX_CODE_LENGTH)} characters.`,
  not_utf8: 'Read-only: it isn’t UTF-8. In Python, try encoding="cp1252".',
  utf16:
    'This file is UTF-16, not UTF-8, so it can’t be shown or edited here. In Python, open it with encoding="utf-16".',
  binary:
    'This file isn’t text, so it can’t be shown or edited here. Your program can still read it.',
};

interface DataFileViewProps {
  file: ProgramFile;
  content: FileContent;
  editableText: EditableText | ReadOnlyReason;
  isTyping: boolean;
  onChangeText: (text: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
}

/** Any file but an editable module: a picture, a table, text, or why it cannot be shown. */
export function DataFileView(props: DataFileViewProps): ReactNode {
  const { file, content, editableText } = props;
  const mediaType = getPictureMediaType(file.path);
  const fileBar = <FileBar summary={formatByteCount(file.content.byteCount)} />;
  if (mediaType && typeof content !== 'string') {
    return (
      <>
        {fileBar}
        <ImageView path={file.path} mediaType={mediaType} base64={content.base64} />
      </>
    );
  }
  if (editableText === 'binary' || editableText === 'utf16') {
    return (
      <>
        {fileBar}
        <FileMessage message={READ_ONLY_MESSAGES[editableText]} />
      </>
    );
  }
  return <TextFileView {...props} />;
}

function TextFileView({
  file,
  content,
  editableText,
  isTyping,
  onChangeText,
  onChangeFocus,
}: DataFileViewProps): ReactNode {
  const { path } = file;
  const { byteCount } = file.content;
  const inputRef = useRef<TextInput>(null);
  const [isTableShown, setIsTableShown] = useState(isTablePath(path) && byteCount > 0);
  const hasTable =
    !isTyping && byteCount > 0 && (isTableShown || isTablePath(path) || isDelimited(content));
  const viewSwitch = {
    label: isTableShown ? 'Show as text' : 'Show as table',
    onPress: () => setIsTableShown(!isTableShown),
  };
  const barProps = {
    summary: formatByteCount(byteCount),
    note: typeof editableText === 'string' ? READ_ONLY_MESSAGES[editableText] : undefined,
    action: hasTable ? viewSwitch : undefined,
  };

  if (isTableShown && byteCount > 0) return <TableView content={content} {...barProps} />;
  return (
    <>
      {isTyping ? (
        <FileBar
          summary={path}
          action={{ label: 'Done', onPress: () => inputRef.current?.blur() }}
        />
      ) : (
        <FileBar {...barProps} />
      )}
      {typeof editableText === 'string' ? (
        <LongTextView content={content} />
      ) : (
        <PlainTextEditor
          ref={inputRef}
          path={path}
          text={editableText.text}
          onChangeText={onChangeText}
          onChangeFocus={onChangeFocus}
        />
      )}
    </>
  );
}
