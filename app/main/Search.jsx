import { View } from 'react-native';
import { Button } from '../../components/Button';
import { getInputClasses } from '../../components/form/Field';
import { TextBox } from '../../components/form/TextBox';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { AccountButton } from '../../components/layout/AccountButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { SearchHitRow } from '../../components/list/SearchHitRow';
import { Announcement } from '../../components/status/Announcement';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { Text } from '../../components/Text';
import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useSearch } from '../../hooks/useSearch';

const GROUP_TITLES = {
  meetings: 'Meetings',
  agendaItems: 'Agenda items',
  actionItems: 'Action items',
  people: 'People',
};

function SearchBar({ value, onChange }) {
  return (
    <View className="justify-center">
      <TextBox
        role="searchbox"
        label="Search"
        placeholder="Meetings, items or people"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        className={`!px-12 ${getInputClasses()}`}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View className="absolute right-1">
          <IconButton isPlain icon="close" label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

function ResultGroup({ title, hits, queryText }) {
  return (
    <Section title={title}>
      <ListCard>
        {hits.map((hit) => (
          <SearchHitRow key={hit.id} hit={hit} query={queryText} />
        ))}
        {hits.length === LIMITS.searchGroupSize && (
          <Text variant="small" tone="muted" className="p-4">
            These are the {LIMITS.searchGroupSize} nearest to today. Type more to narrow them down.
          </Text>
        )}
      </ListCard>
    </Section>
  );
}

function SearchResults({ query }) {
  const { data, error } = query;
  if (error?.isOffline) {
    const message = 'Your meetings are still in Today and Calendar.';
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Search needs a connection"
        message={message}
      />
    );
  }
  if (error || !data) return <QueryFallback query={query} />;

  const groups = Object.entries(GROUP_TITLES).filter(([name]) => data[name].length > 0);
  const hitCount = groups.reduce((sum, [name]) => sum + data[name].length, 0);
  return (
    <>
      <Announcement variant="small" tone="muted" className="-mb-2 px-0.5">
        {`${formatCount(hitCount, 'result')} for “${data.query}”`}
      </Announcement>
      {groups.map(([name, title]) => (
        <ResultGroup key={name} title={title} hits={data[name]} queryText={data.query} />
      ))}
      {hitCount === 0 && (
        <View className="pt-6">
          <EmptyState
            icon="search"
            title="Nothing found"
            message="Try fewer or different words. Private notes are never searched."
          />
        </View>
      )}
    </>
  );
}

function RecentSearches({ searches, onSelect, onClear }) {
  if (searches.length === 0) {
    const message = 'Type at least two letters of a title, agenda item, action item or name.';
    return <EmptyState icon="search" title="Search all your meetings" message={message} />;
  }
  return (
    <View className="-mt-4">
      <Section title="Recent searches">
        <ListCard>
          {searches.map((text) => (
            <ListRow key={text} icon="time-outline" title={text} onPress={() => onSelect(text)} />
          ))}
        </ListCard>
      </Section>
      <Button label="Clear history" variant="text" isCompact onPress={onClear} className="mt-2" />
    </View>
  );
}

export function Search() {
  const { text, setText, query, recentSearches, clearRecentSearches } = useSearch();
  const header = (
    <ScreenHeader eyebrow="All your history" title="Search">
      <AccountButton />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <SearchBar value={text} onChange={setText} />
      <View className="pt-4">
        {query ? (
          <SearchResults query={query} />
        ) : (
          <RecentSearches
            searches={recentSearches}
            onSelect={setText}
            onClear={clearRecentSearches}
          />
        )}
      </View>
    </Screen>
  );
}
