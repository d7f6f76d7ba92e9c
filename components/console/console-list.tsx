import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { ConsoleRow } from '@/domain/console/screen-buffer';

import { ConsoleRowText } from './console-row-text';
import { useAutoScroll, type AutoScrollOptions } from './use-auto-scroll';

interface ConsoleListProps extends AutoScrollOptions {
  rows: ConsoleRow[];
  footer: ReactNode;
}

/** A terminal's rows, which follow the latest output. */
export function ConsoleList({ rows, footer, ...scrollOptions }: ConsoleListProps): ReactNode {
  const { listProps, footerProps } = useAutoScroll<ConsoleRow>(scrollOptions);
  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={({ item }) => <ConsoleRowText row={item} />}
      ListFooterComponent={
        <Column
          {...footerProps}
          gap="sm"
          style={[styles.footer, rows.length > 0 && styles.footerBelowRows]}
        >
          {footer}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  footer: { paddingBottom: SPACING.sm },
  footerBelowRows: { paddingTop: SPACING.xs },
});
