import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { GroupSegment } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { PixelIconName } from '@/constants/pixel-icons';
import { MAX_CONTENT_WIDTH, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { loadExamplePrograms } from '@/services/curriculum';
import type { ExampleProgram } from '@/types/content';
import type { Program } from '@/types/learner';

import { ExampleTile } from './example-tile';

const MIN_TILE_WIDTH = 130;
const MAX_COLUMN_COUNT = 3;
const TILE_GAP = SPACING.md;
const LESSON_EXAMPLE_SUMMARY = 'The original, without your changes.';

interface Section {
  title: string;
  icon: PixelIconName;
}

const SECTIONS_BY_THEME: Record<ExampleProgram['theme'], Section> = {
  drawing: { title: 'Drawing', icon: 'turtle' },
  games: { title: 'Games', icon: 'dice' },
  text: { title: 'Text', icon: 'book' },
  numbers: { title: 'Numbers', icon: 'gem' },
  work: { title: 'Work', icon: 'briefcase' },
  files: { title: 'Files and arguments', icon: 'folder' },
};

interface GalleryRow {
  /** Set on the first row of a theme. */
  section?: Section;
  examples: ExampleProgram[];
}

function createRows(columnCount: number): GalleryRow[] {
  return Object.entries(SECTIONS_BY_THEME).flatMap(([theme, section]) => {
    const themeExamples = loadExamplePrograms().filter((example) => example.theme === theme);
    return chunk(themeExamples, columnCount).map((examples, index) => ({
      section: index === 0 ? section : undefined,
      examples,
    }));
  });
}

interface ExampleListProps {
  lessonExample?: Program;
  onSelect: (program: Program) => void;
}

/** The gallery of examples. */
export function ExampleList({ lessonExample, onSelect }: ExampleListProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, onLayout] = useLayoutSize(
    'width',
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * OUTLINE_WIDTH,
  );
  const pitchWidth = width - 2 * SPACING.lg + TILE_GAP;
  const fittingCount = Math.floor(pitchWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  return (
    <View onLayout={onLayout} style={styles.gallery}>
      <FlashList
        data={createRows(columnCount)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          lessonExample && (
            <Column gap="sm" style={styles.row}>
              <SectionHeader title="From this lesson" icon="bulb" />
              <GroupSegment isFirst isLast>
                <ListRow
                  label={`${lessonExample.title}. ${LESSON_EXAMPLE_SUMMARY}`}
                  title={lessonExample.title}
                  subtitle={LESSON_EXAMPLE_SUMMARY}
                  onPress={() => onSelect(lessonExample)}
                />
              </GroupSegment>
            </Column>
          )
        }
        renderItem={({ item: { section, examples } }) => (
          <Column gap="sm" style={[styles.row, section && styles.firstRow]}>
            {section && <SectionHeader {...section} />}
            <Row style={styles.tiles}>
              {examples.map((example, index) => (
                <ExampleTile
                  key={index}
                  example={example}
                  width={pitchWidth / columnCount - TILE_GAP}
                  onPress={() => onSelect(example)}
                />
              ))}
            </Row>
          </Column>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: TILE_GAP },
  firstRow: { paddingTop: SPACING.xs },
  tiles: { gap: TILE_GAP, alignItems: 'stretch' },
});
