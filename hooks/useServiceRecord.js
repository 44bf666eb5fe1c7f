import { useMemo } from 'react';
import { buildRecordRows } from '../utils/recordRows.js';
import { useTimeZone } from './useAccountState.js';
import { useHistoryData } from './useHistoryData.js';

/** Returns a service's record. `service` is undefined if only its rejections are known. */
export function useServiceRecord(serviceId) {
  const { services, rejections: allRejections, studentsById } = useHistoryData();
  const timeZone = useTimeZone();

  return useMemo(() => {
    const service = services.find(({ id }) => id === serviceId);
    const rejections = allRejections.filter(({ payload }) => payload.serviceId === serviceId);
    const rows = buildRecordRows({ service, rejections, studentsById, timeZone });
    return { service, rejections, rows };
  }, [services, allRejections, studentsById, serviceId, timeZone]);
}
