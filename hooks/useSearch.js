import debounce from 'lodash/debounce';
import { useState } from 'react';
import { LIMITS } from '../domain/limits';
import { normalizeText, TEXT_RULES } from '../domain/text';
import { getSearchKey } from '../utils/cacheKeys';
import { useQuery } from './useQuery';
import { useDraft } from './useStores';

const DEBOUNCE_MS = 250;
const MAX_RECENT_COUNT = 8;

function toSearchKey(text) {
  const normalized = normalizeText(TEXT_RULES.search, text);
  return normalized.length >= LIMITS.searchMinLength ? getSearchKey(normalized) : null;
}

/** Prepends `query`. The prefixes that are searched while typing or deleting it are not kept. */
function addRecentSearch(recentSearches, query) {
  const [latest] = recentSearches;
  if (latest?.startsWith(query)) return recentSearches;
  const earlier = latest && query.startsWith(latest) ? recentSearches.slice(1) : recentSearches;
  return [query, ...earlier.filter((other) => other !== query)].slice(0, MAX_RECENT_COUNT);
}

/** The state of the Search tab. `query` is null while `text` is too short to search. */
export function useSearch() {
  const [text, setTextState] = useState('');
  const [searchKey, setSearchKey] = useState(null);
  const [setSearchKeyDebounced] = useState(() => debounce(setSearchKey, DEBOUNCE_MS));
  const [recentSearches, setRecentSearches] = useDraft('recentSearches', []);

  const query = useQuery(searchKey, {
    keepPreviousData: true,
    onSuccess: (result) => setRecentSearches(addRecentSearch(recentSearches, result.query)),
  });

  function setText(newText) {
    const newKey = toSearchKey(newText);
    setTextState(newText);
    setSearchKeyDebounced(newKey);
    if (!newKey) setSearchKeyDebounced.flush();
  }

  return {
    text,
    setText,
    query: searchKey && query,
    recentSearches,
    clearRecentSearches: () => setRecentSearches(undefined),
  };
}
