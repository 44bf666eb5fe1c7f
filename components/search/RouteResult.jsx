import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useSelectedDay } from '../../context/SelectedDayContext.jsx';
import { useSession } from '../../context/SessionContext.jsx';
import { useService } from '../../hooks/useAccountState.js';
import ServiceCard from '../service/ServiceCard.jsx';
import IconLabel from '../ui/IconLabel.jsx';

function describeAssignment(dayService) {
  if (!dayService) return { icon: 'event-busy', label: STRINGS.service.noServiceOnDay };
  if (dayService.assignedToMe) return { icon: 'person', label: STRINGS.search.yours };
  return { icon: 'lock', label: STRINGS.search.notYours };
}

/** A route with its service on the selected day. A route has at most one service a day. */
export default function RouteResult({ route }) {
  const { account } = useSession();
  const { date } = useSelectedDay();
  const dayService = route.services.find((service) => service.date === date);
  const cachedService = useService(dayService?.id);

  function openDetail() {
    if (dayService?.assignedToMe && !cachedService) account.forceSync();
    router.navigate(
      cachedService
        ? PATHS.serviceDetail(cachedService.id)
        : PATHS.routeDetail(route.id, route.driverCode, date),
    );
  }

  return (
    <ServiceCard
      service={cachedService ?? { route, status: dayService?.status }}
      onPress={openDetail}
    >
      <IconLabel variant="labelSmall" {...describeAssignment(dayService)} />
    </ServiceCard>
  );
}
