import { Redirect, useLocalSearchParams } from 'expo-router';
import MissingServicePage from '../../components/service/MissingServicePage.jsx';
import ServiceOverview from '../../components/service/ServiceOverview.jsx';
import Notice from '../../components/ui/Notice.jsx';
import ScrollPage from '../../components/ui/ScrollPage.jsx';
import SkeletonRows from '../../components/ui/SkeletonRows.jsx';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useRouteDetail } from '../../hooks/useRouteDetail.js';

/** A search result that is not one of the monitor's cached services: counts, and no students. */
export default function RouteDetailRoute() {
  const { route, date, dayService, isCached, isLoading } = useRouteDetail(useLocalSearchParams());

  if (isCached) return <Redirect href={PATHS.serviceDetail(dayService.id)} />;
  if (isLoading) {
    return (
      <ScrollPage>
        <SkeletonRows />
      </ScrollPage>
    );
  }
  if (!route) return <MissingServicePage />;

  const serviceNotice = dayService?.assignedToMe
    ? STRINGS.service.notDownloaded
    : STRINGS.service.readOnly;
  return (
    <ServiceOverview
      {...dayService}
      route={route}
      date={date}
      notice={
        <Notice
          icon="lock"
          tone="neutral"
          title={dayService ? serviceNotice : STRINGS.service.noServiceOnDay}
        />
      }
    />
  );
}
