import { STRINGS } from '../../constants/strings.js';
import { getLocalTime } from '../../domain/calendar.js';
import { useTimeZone } from '../../hooks/useAccountState.js';
import { SPACE } from '../../theme.js';
import ServiceChips from '../service/ServiceChips.jsx';
import Tally from '../service/Tally.jsx';
import IconLabel from '../ui/IconLabel.jsx';
import WrapRow from '../ui/WrapRow.jsx';

export default function RecordSummary({ service }) {
  const { route, status, startedAt, endedAt, busChecked } = service;
  const timeZone = useTimeZone();
  const busWalk = busChecked
    ? { color: 'success', label: STRINGS.history.busWalked }
    : { color: 'warning', label: STRINGS.history.busNotWalked };

  return (
    <>
      <ServiceChips routeType={route.type} status={status} />
      <WrapRow columnGap={SPACE.lg}>
        {startedAt && (
          <IconLabel
            icon="play-arrow"
            label={STRINGS.history.started(getLocalTime(startedAt, timeZone))}
          />
        )}
        {endedAt && (
          <IconLabel icon="flag" label={STRINGS.history.ended(getLocalTime(endedAt, timeZone))} />
        )}
        {status === 'completed' && <IconLabel icon="directions-walk" {...busWalk} />}
      </WrapRow>
      <Tally service={service} />
    </>
  );
}
