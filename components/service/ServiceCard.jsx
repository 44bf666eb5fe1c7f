import { STRINGS } from '../../constants/strings.js';
import { getScheduledStart } from '../../domain/schedule.js';
import { SPACE } from '../../theme.js';
import ServiceChips from './ServiceChips.jsx';
import Hairline from '../ui/Hairline.jsx';
import IconLabel from '../ui/IconLabel.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import TitleRow from '../ui/TitleRow.jsx';
import WrapRow from '../ui/WrapRow.jsx';

/** Summarises `service`, which needs only `route` and `status`. Children follow the chips. */
export default function ServiceCard({ service, onPress, children }) {
  const { route, status } = service;
  const scheduledStart = getScheduledStart(route);
  return (
    <SurfaceCard onPress={onPress}>
      <TitleRow icon="directions-bus" title={route.name} subtitle={route.schoolName} hasChevron />
      <ServiceChips routeType={route.type} status={status}>
        {children}
      </ServiceChips>
      <Hairline />
      <WrapRow columnGap={SPACE.lg}>
        {scheduledStart && <IconLabel icon="schedule" label={scheduledStart} color="onSurface" />}
        <IconLabel icon="place" label={STRINGS.common.stopCount(route.stops.length)} />
        <IconLabel icon="badge" label={STRINGS.common.driver(route.driverCode)} />
      </WrapRow>
    </SurfaceCard>
  );
}
