import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ScreenBody } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/format-count';
import { getPreviewLine } from '@/domain/playground/preview-line';
import { useOverlay } from '@/hooks/use-overlay';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { snippetDeleted } from '@/store/events';
import { selectSnippets } from '@/store/selectors';
import { renameSnippet } from '@/store/thunks/snippets';
import type { Snippet } from '@/types/learner';

import { CodePreview } from './code-preview';
import { SnippetTitleDialog } from './snippet-title-dialog';

interface SnippetListProps {
  openSnippetId: string | null;
  onSelect: (snippet: Snippet) => void;
}

function describeDeletion({ title, files = [] }: Snippet): string {
  const filesText = files.length > 0 ? ` and its ${formatCount(files.length, 'file')}` : '';
  return `“${title}”${filesText} will be gone for good.`;
}

export function SnippetList({ openSnippetId, onSelect }: SnippetListProps): ReactNode {
  const dispatch = useAppDispatch();
  const snippets = useAppSelector(selectSnippets);
  const renameDialog = useOverlay<Snippet>();
  const deleteDialog = useOverlay<Snippet>();

  function describeSnippet(snippet: Snippet): string {
    return snippet.id === openSnippetId ? 'Open now' : formatDate(snippet.updatedAt);
  }

  function deleteSnippet(): void {
    if (deleteDialog.content) dispatch(snippetDeleted({ snippetId: deleteDialog.content.id }));
    deleteDialog.close();
  }

  return (
    <>
      {snippets.length === 0 ? (
        <ScreenBody>
          <EmptyState
            pose="sleeping"
            title="No snippets yet"
            message="Write something you’d like to keep, then tap the save button."
          />
        </ScreenBody>
      ) : (
        <GroupedList
          sections={[{ title: formatCount(snippets.length, 'snippet'), items: snippets }]}
          renderItem={(snippet) => (
            <Row gap="xs" style={styles.row}>
              <Column isFlexible>
                <ListRow
                  label={`Open ${snippet.title}, ${getPreviewLine(snippet.code)}, ${describeSnippet(snippet)}`}
                  title={snippet.title}
                  detail={<CodePreview code={snippet.code} />}
                  subtitle={describeSnippet(snippet)}
                  onPress={() => onSelect(snippet)}
                />
              </Column>
              <IconButton
                label={`Rename ${snippet.title}`}
                icon="pencil-outline"
                onPress={() => renameDialog.open(snippet)}
              />
              <IconButton
                label={`Delete ${snippet.title}`}
                icon="trash-outline"
                onPress={() => deleteDialog.open(snippet)}
              />
            </Row>
          )}
        />
      )}
      <SnippetTitleDialog
        heading="Rename snippet"
        initialTitle={renameDialog.content?.title ?? ''}
        isVisible={renameDialog.isVisible}
        onClose={renameDialog.close}
        onSave={(title) =>
          renameDialog.content && dispatch(renameSnippet(renameDialog.content.id, title))
        }
      />
      <ConfirmDialog
        title="Delete this snippet?"
        message={deleteDialog.content ? describeDeletion(deleteDialog.content) : ''}
        confirmLabel="Delete"
        isVisible={deleteDialog.isVisible}
        onClose={deleteDialog.close}
        onConfirm={deleteSnippet}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.sm } });
