import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { SearchButton } from '@/components/navigation/header-buttons';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { calculateCourseGrid } from '@/domain/course-grid';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { curriculum } from '@/services/curriculum';

import { CourseCard } from './course-card';
import { LinkTiles } from './link-tiles';

const CELL_PADDING = SPACING.md / 2;

export function CoursesScreen(): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, updateListWidth] = useLayoutSize('width', windowWidth);
  const { columnCount, cardWidth, margin } = calculateCourseGrid(listWidth, fontScale);
  return (
    <Screen>
      <Header title="Courses" trailing={<SearchButton />} />
      <View onLayout={updateListWidth} style={styles.list}>
        <FlashList
          data={curriculum.courses}
          numColumns={columnCount}
          keyExtractor={(course) => course.id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <CourseCard course={item} width={cardWidth} />
            </View>
          )}
          ListFooterComponent={LinkTiles}
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={{
            paddingHorizontal: margin - CELL_PADDING,
            paddingVertical: SPACING.lg - CELL_PADDING,
          }}
        />
      </View>
      <CelebrationLauncher />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  footer: { padding: CELL_PADDING },
});
