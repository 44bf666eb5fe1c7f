import { z } from 'zod';
import { driverCodeSchema } from '../domain/requestSchemas.js';
import { useService } from './useAccountState.js';
import { useRouteSearch } from './useRouteSearch.js';

const linkParamsSchema = z.object({
  id: z.string(),
  driverCode: driverCodeSchema,
  date: z.iso.date(),
});

/** Finds the search result that `linkParams` name. `route` is undefined if there is none. */
export function useRouteDetail(linkParams) {
  const { id, driverCode = null, date } = linkParamsSchema.safeParse(linkParams).data ?? {};
  const { routes, isLoading } = useRouteSearch(driverCode, { refetchOnMount: false });
  const route = routes.find((candidate) => candidate.id === id);
  const dayService = route?.services.find((service) => service.date === date);
  const isCached = Boolean(useService(dayService?.id));
  return { route, date, dayService, isCached, isLoading: isLoading && !route };
}
