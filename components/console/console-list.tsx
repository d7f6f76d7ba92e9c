import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { ConsoleRow } from '@/domain/console/screen-buffer';

import { ConsoleRowText } from './console-row-text';
import { useAutoScroll, type AutoScrollOptions } from './use-auto-scroll';

/** A virtualised list takes several renders to show a change, which short output is spared. */
const MAX_UNVIRTUALIZED_ROW_COUNT = 30;

interface ConsoleListProps extends AutoScrollOptions {
  rows: ConsoleRow[];
  footer: ReactNode;
}

/** A terminal's rows, which follow the latest output. */
export function ConsoleList({ rows, footer, ...scrollOptions }: ConsoleListProps): ReactNode {
  const { listProps, footerProps } = useAutoScroll<ConsoleRow>(scrollOptions);
  const scrollViewProps = {
    ...listProps,
    contentContainerStyle: styles.content,
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
  } as const;
  const footerView = (
    <Column
      {...footerProps}
      gap="sm"
      style={[styles.footer, rows.length > 0 && styles.footerBelowRows]}
    >
      {footer}
    </Column>
  );

  if (rows.length <= MAX_UNVIRTUALIZED_ROW_COUNT) {
    return (
      <ScrollView {...scrollViewProps} style={styles.viewport}>
        {rows.map((row, index) => (
          <ConsoleRowText key={index} row={row} />
        ))}
        {footerView}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollViewProps}
      data={rows}
      renderItem={({ item }) => <ConsoleRowText row={item} />}
      ListFooterComponent={footerView}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  footer: { paddingBottom: SPACING.sm },
  footerBelowRows: { paddingTop: SPACING.xs },
});
