import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { readLinePages } from '@/domain/files/text-pages';
import type { FileContent } from '@/types/python';

import { usePages } from './use-pages';

/** Read-only text of any size, decoded as the learner scrolls. */
export function LongTextView({ content }: { content: FileContent }): ReactNode {
  const { items, loadNextPage } = usePages(() => readLinePages(content));
  return (
    <FlashList
      data={items}
      tabIndex={0}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <AppText variant="codeSmall" selectable>
          {item || ' '}
        </AppText>
      )}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
