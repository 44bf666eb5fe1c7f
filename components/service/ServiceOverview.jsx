import { STRINGS } from '../../constants/strings.js';
import { formatShortDay } from '../../utils/dateText.js';
import BackButton from '../shell/BackButton.jsx';
import Hairline from '../ui/Hairline.jsx';
import LabeledValue from '../ui/LabeledValue.jsx';
import MessagePanel from '../ui/MessagePanel.jsx';
import PageHeader from '../ui/PageHeader.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';
import SectionHeading from '../ui/SectionHeading.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import ServiceChips from './ServiceChips.jsx';
import StopRow from './StopRow.jsx';

/** The Service detail screen, for the monitor's own service or for a search result. */
export default function ServiceOverview({ route, date, status, vehicleLabel, notice, footer }) {
  return (
    <ScrollPage footer={footer}>
      <PageHeader leading={<BackButton />} overline={formatShortDay(date)} title={route.name} />
      {notice}
      <SurfaceCard>
        <ServiceChips routeType={route.type} status={status} />
        <Hairline />
        <LabeledValue icon="school" label={STRINGS.service.school} value={route.schoolName} />
        <LabeledValue icon="badge" label={STRINGS.service.driverCode} value={route.driverCode} />
        <LabeledValue icon="directions-bus" label={STRINGS.service.vehicle} value={vehicleLabel} />
      </SurfaceCard>
      {route.stops.length === 0 ? (
        <MessagePanel
          icon="wrong-location"
          title={STRINGS.service.noStops}
          detail={STRINGS.service.noStopsHint}
        />
      ) : (
        <>
          <SectionHeading>{STRINGS.common.stopCount(route.stops.length)}</SectionHeading>
          <SurfaceCard role="list">
            {route.stops.map((stop) => (
              <StopRow key={stop.order} stop={stop} />
            ))}
          </SurfaceCard>
        </>
      )}
    </ScrollPage>
  );
}
