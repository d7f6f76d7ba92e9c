import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PixelIconName } from '@/constants/pixel-icons';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useScrollAnchor } from '@/hooks/use-scroll-anchor';
import { useVisibleRowsFirst } from '@/hooks/use-visible-rows-first';

import { GroupSegment } from './list-group';
import { SectionHeader } from './section-header';

export interface ListSection<Item> {
  title: string;
  detail?: string;
  icon?: PixelIconName;
  items: Item[];
}

type ListEntry<Item> =
  | { type: 'header'; key: string; section: ListSection<Item> }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list, above the first section. */
  header?: ReactNode;
}

function flattenSection<Item extends { id: string }>(
  section: ListSection<Item>,
): ListEntry<Item>[] {
  const itemEntries = section.items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === section.items.length - 1,
  }));
  return [{ type: 'header', key: `header:${section.title}`, section }, ...itemEntries];
}

/** A virtualised list of titled, outlined groups. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
}: GroupedListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const { recordScrollOffset } = useScrollAnchor(listRef);
  const drawProps = useVisibleRowsFirst();
  return (
    <FlashList
      ref={listRef}
      {...drawProps}
      onScroll={({ nativeEvent }) => recordScrollOffset(nativeEvent.contentOffset.y)}
      data={sections.flatMap(flattenSection)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={
        header ? <View style={[styles.entry, styles.listHeader]}>{header}</View> : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <View style={[styles.entry, styles.header]}>
            <SectionHeader
              title={entry.section.title}
              detail={entry.section.detail}
              icon={entry.section.icon}
            />
          </View>
        ) : (
          <View style={styles.entry}>
            <GroupSegment isFirst={entry.isFirst} isLast={entry.isLast}>
              {renderItem(entry.item)}
            </GroupSegment>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  entry: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  listHeader: { gap: SPACING.md, paddingTop: SPACING.lg },
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
