import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext.jsx';
import { groupBy } from '../domain/groupBy.js';
import { compareServices } from '../domain/schedule.js';
import { useAccountState } from './useAccountState.js';

function findCachedRoutes(services, driverCode) {
  const matches = services
    .filter(({ route }) => route.driverCode === driverCode)
    .sort(compareServices);
  return [...groupBy(matches, (service) => service.routeId).values()].map((routeServices) => ({
    ...routeServices[routeServices.length - 1].route,
    services: routeServices.map((service) => ({ ...service, assignedToMe: true })),
  }));
}

/** Searches for a normalised `driverCode`, or not at all if it is null. Falls back to the cache. */
export function useRouteSearch(driverCode, queryOptions) {
  const { account } = useSession();
  const services = useAccountState((state) => state.services);
  const query = useQuery({
    queryKey: [account.monitor.id, 'routes', driverCode],
    queryFn: () => account.searchRoutes(driverCode),
    enabled: Boolean(driverCode),
    ...queryOptions,
  });

  return {
    routes: query.isSuccess ? query.data.routes : findCachedRoutes(services, driverCode),
    isLoading: query.isLoading,
    hasFailed: query.isError,
    repeatSearch: query.refetch,
  };
}
