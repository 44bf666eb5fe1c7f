import { useSelectedDay } from '../context/SelectedDayContext.jsx';
import { isDateInRange } from '../domain/calendar.js';
import { compareServices } from '../domain/schedule.js';
import { useAccountState, useActiveService } from './useAccountState.js';

/** Returns the selected day's services. The service in progress is separate, whatever its date. */
export function useDaySchedule() {
  const { date } = useSelectedDay();
  const services = useAccountState((state) => state.services);
  const cachedRange = useAccountState((state) => state.cachedRange);
  const activeService = useActiveService();

  return {
    isDownloaded: cachedRange !== null && isDateInRange(date, cachedRange),
    hasActiveService: activeService?.date === date,
    otherServices: services
      .filter((service) => service.date === date && service !== activeService)
      .sort(compareServices),
  };
}
