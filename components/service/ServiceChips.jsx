import { ROUTE_TYPE_STYLES, SERVICE_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import StatusChip from '../ui/StatusChip.jsx';
import WrapRow from '../ui/WrapRow.jsx';

export default function ServiceChips({ routeType, status, children }) {
  return (
    <WrapRow>
      <StatusChip label={STRINGS.routeType[routeType]} {...ROUTE_TYPE_STYLES[routeType]} />
      {status && (
        <StatusChip label={STRINGS.serviceStatus[status]} {...SERVICE_STATUS_STYLES[status]} />
      )}
      {children}
    </WrapRow>
  );
}
