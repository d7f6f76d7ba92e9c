import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useDeferredValue, type ReactNode } from 'react';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { GroupedList, type ListSection } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { KIND_SECTION_TITLES, TOPIC_ICONS } from '@/constants/reference';
import { joinSpanText } from '@/domain/inline-spans';
import { getEntryTitle, hasCodeTitle } from '@/domain/reference/entry';
import { loadReferenceSummaries } from '@/domain/reference/summaries';
import { loadReferenceEntry } from '@/services/curriculum';
import type { ScreenProps } from '@/types/navigation';
import type { ReferenceEntry } from '@/types/reference';

/** Fills a phone's screen. The later rows mount in a second commit. */
const INITIAL_ROW_COUNT = 12;

export function ReferenceScreen({ navigation }: ScreenProps<'Reference'>): ReactNode {
  const entryCounts = Object.entries(countBy(loadReferenceSummaries(), 'topic'));
  const mountedCount = useDeferredValue(entryCounts.length, INITIAL_ROW_COUNT);
  return (
    <Screen>
      <Header title="Reference" leading={<BackButton />} trailing={<SearchButton />} />
      <ScreenBody hasBottomInset>
        <ListGroup>
          {entryCounts.slice(0, mountedCount).map(([topic, entryCount]) => {
            const caption = `${entryCount} ${entryCount === 1 ? 'entry' : 'entries'}`;
            return (
              <ListRow
                key={topic}
                label={`${topic}, ${caption}`}
                title={topic}
                subtitle={caption}
                leading={<PixelIcon name={TOPIC_ICONS[topic] ?? 'book'} size={36} />}
                trailing={<Icon name="chevron-forward" size={18} />}
                onPress={() => navigation.navigate('ReferenceTopic', { topic })}
              />
            );
          })}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

function listTopicSections(topic: string): ListSection<ReferenceEntry>[] {
  const titles = Object.values(KIND_SECTION_TITLES);
  const entries = sortBy(
    loadReferenceSummaries()
      .filter((summary) => summary.topic === topic)
      .map(({ id }) => loadReferenceEntry(id)),
    ({ kind }) => titles.indexOf(KIND_SECTION_TITLES[kind]),
    'id',
  );
  return Object.entries(groupBy(entries, ({ kind }) => KIND_SECTION_TITLES[kind])).map(
    ([title, items]) => ({ title, items }),
  );
}

export function ReferenceTopicScreen({
  route,
  navigation,
}: ScreenProps<'ReferenceTopic'>): ReactNode {
  const { topic } = route.params;
  return (
    <Screen>
      <Header title={topic} leading={<BackButton />} trailing={<SearchButton />} />
      <GroupedList
        sections={listTopicSections(topic)}
        renderItem={(entry) => (
          <ListRow
            label={`${getEntryTitle(entry)}, ${joinSpanText(entry.summary)}`}
            title={
              <AppText variant={hasCodeTitle(entry) ? 'code' : 'strong'}>
                {getEntryTitle(entry)}
              </AppText>
            }
            detail={<InlineText spans={entry.summary} variant="caption" color="textSecondary" />}
            trailing={<Icon name="chevron-forward" size={18} />}
            onPress={() => navigation.navigate('ReferenceEntry', { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  );
}
