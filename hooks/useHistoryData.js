import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../context/SessionContext.jsx';
import { addDays } from '../domain/calendar.js';
import { useAccountState } from './useAccountState.js';

const PAGE_DAY_COUNT = 14;

// Continues past empty ranges, such as a summer holiday, which would add no row to scroll to.
async function fetchPageBefore(account, date, earliestDate) {
  const range = { from: addDays(date, -PAGE_DAY_COUNT), to: addDays(date, -1) };
  const page = await account.fetchHistoryPage(range);
  const isLast = range.from <= earliestDate;
  if (!isLast && page.services.length === 0 && page.rejections.length === 0) {
    return fetchPageBefore(account, range.from, earliestDate);
  }
  return { ...page, nextCursor: isLast ? null : range.from };
}

function mergeById(pages, collectionName) {
  const items = pages.flatMap((page) => page[collectionName]);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/**
 * Returns the cached services and rejections together with the older pages downloaded so far.
 * Only a caller that passes `shouldFetch` starts a download.
 */
export function useHistoryData({ shouldFetch = false } = {}) {
  const { account } = useSession();
  const services = useAccountState((state) => state.services);
  const rejections = useAccountState((state) => state.rejections);
  const studentsById = useAccountState((state) => state.studentsById);
  const firstCachedDate = useAccountState((state) => state.cachedRange?.from);
  const earliestDate = useAccountState((state) => state.earliestDate);
  const hasOlderDays = earliestDate !== null && earliestDate < firstCachedDate;

  const query = useInfiniteQuery({
    queryKey: [account.monitor.id, 'history', firstCachedDate, earliestDate],
    queryFn: ({ pageParam }) => fetchPageBefore(account, pageParam, earliestDate),
    initialPageParam: firstCachedDate,
    getNextPageParam: (page) => page.nextCursor,
    enabled: shouldFetch && hasOlderDays,
    staleTime: Infinity,
  });

  const merged = useMemo(() => {
    // The cache comes last and wins: it includes this phone's unsent ops.
    const pages = [...(query.data?.pages ?? [])]
      .reverse()
      .concat({ services, rejections, studentsById });
    return {
      services: mergeById(pages, 'services'),
      rejections: mergeById(pages, 'rejections'),
      studentsById: new Map(pages.flatMap((page) => [...page.studentsById])),
    };
  }, [query.data, services, rejections, studentsById]);

  const hasMore = hasOlderDays && (!query.data || query.hasNextPage);
  return {
    ...merged,
    hasMore,
    isFetching: query.isFetching,
    hasFailed: query.isError,
    fetchMore: () => hasMore && query.fetchNextPage({ cancelRefetch: false }),
  };
}
