import debounce from 'lodash/debounce';
import sumBy from 'lodash/sumBy';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { BackButton } from '@/components/navigation/header-buttons';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { HeaderBar } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { COURSE_APPEARANCES } from '@/constants/course-appearances';
import type { PixelIconName } from '@/constants/pixel-icons';
import { getCourse } from '@/domain/curriculum';
import { formatCount } from '@/domain/format-count';
import { loadReferenceSummaries } from '@/domain/reference/summaries';
import { isSearchable, MIN_QUERY_LENGTH } from '@/domain/search/query';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { curriculum, loadSearchDocuments, loadSearchIndex } from '@/services/curriculum';
import type { ScreenProps } from '@/types/navigation';

import { searchCurriculum } from './search-curriculum';
import { SearchResultRow } from './search-result-row';

const SEARCH_DEBOUNCE_MS = 60;
const SUGGESTED_QUERIES = ['input', 'f-string', 'while', 'dict', '+=', '__init__', 'CSV'];

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const [typedQuery, setTypedQuery] = useState('');
  const [query, setQuery] = useState('');
  const [setQueryDebounced] = useState(() => debounce(setQuery, SEARCH_DEBOUNCE_MS));
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  // These load while the keyboard opens, so that the first query does not wait for them.
  const hasTransitionEnded = useDelayedFlag(true);
  useEffect(() => {
    if (!hasTransitionEnded) return;
    loadSearchIndex();
    loadSearchDocuments();
    loadReferenceSummaries();
  }, [hasTransitionEnded]);

  function changeQuery(text: string): void {
    setTypedQuery(text);
    setQueryDebounced(text.trim());
  }

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <Column isFlexible>
          <TextField
            role="searchbox"
            aria-label="Search lessons"
            placeholder="Ask, or type code"
            value={typedQuery}
            onChangeText={changeQuery}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon name="search" size={18} />}
            trailing={
              typedQuery !== '' && (
                <PlainIconButton
                  label="Clear search"
                  icon="close-circle"
                  color="textSecondary"
                  onPress={() => changeQuery('')}
                />
              )
            }
          />
        </Column>
      </HeaderBar>
      {isSearchable(query) ? (
        <SearchResults key={query} query={query} />
      ) : (
        <ScreenBody hasBottomInset>
          <ListGroup>
            <ListRow
              label="Browse the reference, Functions, keywords and terms, by topic"
              title="Browse the reference"
              subtitle="Functions, keywords and terms, by topic"
              leading={<PixelIcon name="book" size={36} />}
              trailing={<Icon name="chevron-forward" size={18} />}
              onPress={() => {
                Keyboard.dismiss();
                navigation.navigate('Reference');
              }}
            />
          </ListGroup>
          <SectionHeader title="Try searching for" />
          <Row gap="sm" shouldWrap>
            {SUGGESTED_QUERIES.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                textVariant="code"
                onPress={() => changeQuery(suggestion)}
              />
            ))}
          </Row>
          <EmptyState
            pose="thinking"
            title="What are you looking for?"
            message={`Type at least ${MIN_QUERY_LENGTH} characters. Code and symbols work too.`}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

function describeGroup(groupId: string): { title: string; icon?: PixelIconName } {
  if (groupId === 'reference') return { title: 'Reference', icon: 'book' };
  if (groupId === 'challenge') return { title: 'Challenges', icon: 'mountain' };
  return { title: getCourse(curriculum, groupId).title, icon: COURSE_APPEARANCES[groupId]?.icon };
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { groups, highlights } = searchCurriculum(query);
  const sections = groups.map(({ id, documents }) => ({
    ...describeGroup(id),
    items: documents.map((document, index) => ({ id: `${id}:${index}`, document })),
  }));
  const resultCount = sumBy(sections, (section) => section.items.length);
  useAnnouncement(formatCount(resultCount, 'result'));
  if (resultCount === 0) {
    return (
      <ScreenBody hasBottomInset>
        <EmptyState
          pose="worried"
          title={`No results for '${query}'`}
          message="Check the spelling, or try other words."
        />
      </ScreenBody>
    );
  }
  return (
    <GroupedList
      sections={sections}
      renderItem={({ document }) => <SearchResultRow document={document} highlights={highlights} />}
    />
  );
}
