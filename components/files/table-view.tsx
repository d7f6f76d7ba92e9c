import { FlashList } from '@shopify/flash-list';
import compact from 'lodash/compact';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { ScrollView, View, type TextStyle } from 'react-native';

import { useCodeMetrics } from '@/components/code/use-code-metrics';
import { AppText } from '@/components/ui/app-text';
import { SPACING, TEXT_STYLES } from '@/constants/theme';
import { createTable, MAX_TABLE_COLUMNS, readRowPages, type TableRow } from '@/domain/files/table';
import { formatCount } from '@/domain/format-count';
import { createThemedStyles } from '@/hooks/use-theme';
import type { FileContent } from '@/types/python';

import { FileBar, type FileBarProps } from './file-bar';
import { usePages } from './use-pages';

const CELL_PADDING = SPACING.sm;

export function TableView({
  content,
  summary,
  ...barProps
}: FileBarProps & { content: FileContent }): ReactNode {
  const styles = useStyles();
  const { fontSize, lineHeight, characterWidth } = useCodeMetrics(TEXT_STYLES.codeSmall.fontSize);
  const { items, isComplete, loadNextPage } = usePages(() => readRowPages(content));
  const { title, header, rows, columns, hasHiddenColumns } = createTable(items);
  // Half a character allows for glyph advances that are rounded up to whole pixels.
  const widths = columns.map(
    ({ characterCount }) => (characterCount + 0.5) * characterWidth + 2 * CELL_PADDING,
  );
  const cellStyles = columns.map(({ isNumeric }, index): TextStyle => ({
    width: widths[index],
    textAlign: isNumeric ? 'right' : 'left',
    fontSize,
    lineHeight,
  }));
  const summaryParts = [
    isComplete ? formatCount(rows.length, 'row') : `First ${formatCount(rows.length, 'row')}`,
    hasHiddenColumns && `first ${MAX_TABLE_COLUMNS} columns`,
    summary,
  ];

  return (
    <>
      <FileBar summary={compact(summaryParts).join(' · ')} {...barProps} />
      {title !== '' && (
        <AppText variant="codeSmall" color="textSecondary" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.growing}>
        <View style={[styles.growing, { width: sum(widths) + 2 * CELL_PADDING }]}>
          <CellRow cells={header} cellStyles={cellStyles} isHeader />
          <FlashList
            data={rows}
            tabIndex={0}
            renderItem={({ item }) => <CellRow cells={item} cellStyles={cellStyles} />}
            onEndReached={loadNextPage}
          />
        </View>
      </ScrollView>
    </>
  );
}

interface CellRowProps {
  cells: TableRow;
  cellStyles: TextStyle[];
  isHeader?: boolean;
}

function CellRow({ cells, cellStyles, isHeader = false }: CellRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, isHeader && styles.header]}>
      {cellStyles.map((cellStyle, index) => (
        <AppText
          key={index}
          variant="codeSmall"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.cell, cellStyle]}
        >
          {cells[index]}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  growing: { flexGrow: 1 },
  title: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    paddingHorizontal: CELL_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: { backgroundColor: colors.surfaceSelected },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
}));
