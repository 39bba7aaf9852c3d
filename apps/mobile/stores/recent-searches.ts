import { createDeviceStore } from './device-store';

const KEPT = 10;

export const useRecentSearches = createDeviceStore<{ queries: string[] }>({
  name: 'recent-searches',
  belongsTo: 'account',
  initial: { queries: [] },
});

export function rememberSearch(query: string): void {
  void useRecentSearches.setState(({ queries }) => ({
    queries: [query, ...queries.filter((known) => known.toLowerCase() !== query.toLowerCase())].slice(
      0,
      KEPT,
    ),
  }));
}

export const forgetSearches = (): void => void useRecentSearches.setState({ queries: [] });
