import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useDaySchedule } from '../../hooks/useDaySchedule.js';
import NotDownloadedPanel from '../sync/NotDownloadedPanel.jsx';
import RefreshButton from '../sync/RefreshButton.jsx';
import MessagePanel from '../ui/MessagePanel.jsx';
import Notice from '../ui/Notice.jsx';
import ServiceCard from '../service/ServiceCard.jsx';

export default function DayServices() {
  const { isDownloaded, hasActiveService, otherServices } = useDaySchedule();

  if (otherServices.length > 0) {
    return otherServices.map((service) => (
      <ServiceCard
        key={service.id}
        service={service}
        onPress={() => router.navigate(PATHS.serviceDetail(service.id))}
      />
    ));
  }
  if (!isDownloaded) return <NotDownloadedPanel title={STRINGS.today.notDownloaded} />;
  if (hasActiveService)
    return <Notice icon="event-available" tone="neutral" title={STRINGS.today.onlyPinned} />;
  return (
    <MessagePanel icon="event-busy" title={STRINGS.today.empty} detail={STRINGS.today.emptyHint}>
      <RefreshButton />
    </MessagePanel>
  );
}
