import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { ROUTE_TYPE_STYLES, SERVICE_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { SPACE } from '../../theme.js';
import { formatDayWithYear } from '../../utils/dateText.js';
import { formatRouteName, joinDetails } from '../../utils/displayText.js';
import IconLabel from '../ui/IconLabel.jsx';
import StatusChip from '../ui/StatusChip.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import TitleRow from '../ui/TitleRow.jsx';
import WrapRow from '../ui/WrapRow.jsx';

/** One item of `useHistoryList`. Its `service` is null if only rejections are known. */
export default function HistoryCard({ item }) {
  const { key, date, service, rejections } = item;
  const routeType = service?.route.type;

  return (
    <SurfaceCard onPress={() => router.navigate(PATHS.serviceRecord(key))}>
      <TitleRow
        icon={routeType ? ROUTE_TYPE_STYLES[routeType].icon : 'swap-horiz'}
        title={formatRouteName(service, rejections)}
        subtitle={joinDetails(
          formatDayWithYear(date),
          routeType ? STRINGS.routeType[routeType] : STRINGS.history.noLongerYours,
        )}
        hasChevron
      />
      <WrapRow columnGap={SPACE.md}>
        {service && (
          <>
            <IconLabel
              icon="check-circle"
              color="success"
              label={STRINGS.history.confirmed(service.counts.confirmed)}
            />
            <IconLabel icon="person-off" label={STRINGS.history.absent(service.counts.absent)} />
            <IconLabel icon="groups" label={STRINGS.history.total(service.counts.total)} />
            {service.status !== 'completed' && (
              <StatusChip
                label={STRINGS.serviceStatus[service.status]}
                {...SERVICE_STATUS_STYLES[service.status]}
              />
            )}
            {service.unsentCount > 0 && (
              <StatusChip
                icon="cloud-upload"
                tone="warning"
                label={STRINGS.sync.unsent(service.unsentCount)}
              />
            )}
          </>
        )}
        {rejections.length > 0 && (
          <StatusChip
            icon="report"
            tone="error"
            label={STRINGS.rejection.count(rejections.length)}
          />
        )}
      </WrapRow>
    </SurfaceCard>
  );
}
