import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchButton } from '@/components/navigation/header-buttons';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { curriculum } from '@/services/curriculum';

import { CourseCard } from './course-card';

export function CoursesScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Courses" trailing={<SearchButton />} />
      <FlashList
        data={curriculum.courses}
        keyExtractor={(course) => course.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CourseCard course={item} />
          </View>
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.lg },
  item: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
