import { useMemo } from 'react';
import { getLocalDate } from '../domain/calendar.js';
import { groupBy } from '../domain/groupBy.js';
import { compareText, getScheduledStart } from '../domain/schedule.js';
import { useAccountState, useTimeZone, useToday } from './useAccountState.js';
import { useHistoryData } from './useHistoryData.js';

function isInHistory({ date, status, startedAt, rejections }, today) {
  const isCancelledToday = date === today && status === 'cancelled';
  return date < today || isCancelledToday || startedAt !== null || rejections.length > 0;
}

function buildServiceItems(services, today) {
  return services
    .filter((service) => isInHistory(service, today))
    .map((service) => ({
      key: service.id,
      date: service.date,
      sortKey: `${service.date} ${getScheduledStart(service.route)}`,
      service,
      rejections: service.rejections,
    }));
}

// A reassigned service is no longer downloaded, but what was rejected on it must stay visible.
function buildUnlistedItems(services, allRejections, timeZone) {
  const listedIds = new Set(services.map((service) => service.id));
  return [...groupBy(allRejections, ({ payload }) => payload.serviceId)]
    .filter(([serviceId]) => serviceId && !listedIds.has(serviceId))
    .map(([serviceId, rejections]) => {
      const date = getLocalDate(rejections[0].createdAt, timeZone);
      return { key: serviceId, date, sortKey: date, service: null, rejections };
    });
}

/** Returns History's items (`{ key, date, service, rejections }`), newest first, and its paging. */
export function useHistoryList() {
  const { services, rejections, ...paging } = useHistoryData({ shouldFetch: true });
  const isDownloaded = useAccountState((state) => state.cachedRange !== null);
  const timeZone = useTimeZone();
  const today = useToday();

  const items = useMemo(
    () =>
      [
        ...buildServiceItems(services, today),
        ...buildUnlistedItems(services, rejections, timeZone),
      ].sort((left, right) => compareText(right.sortKey, left.sortKey)),
    [services, rejections, today, timeZone],
  );
  return { items, isDownloaded, ...paging };
}
