import HeldOpsNotice from '../../components/sync/HeldOpsNotice.jsx';
import SessionExpiredNotice from '../../components/sync/SessionExpiredNotice.jsx';
import SyncBadge from '../../components/sync/SyncBadge.jsx';
import UnreadableDataNotice from '../../components/sync/UnreadableDataNotice.jsx';
import DayServices from '../../components/today/DayServices.jsx';
import DayStepper from '../../components/today/DayStepper.jsx';
import PinnedService from '../../components/today/PinnedService.jsx';
import PageHeader from '../../components/ui/PageHeader.jsx';
import ScrollPage from '../../components/ui/ScrollPage.jsx';
import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';

export default function TodayRoute() {
  const { account } = useSession();
  return (
    <ScrollPage isTab onRefresh={account.forceSync}>
      <PageHeader
        overline={account.monitor.fullName}
        title={STRINGS.tabs.today}
        trailing={<SyncBadge />}
      />
      <SessionExpiredNotice />
      <PinnedService />
      <UnreadableDataNotice />
      <HeldOpsNotice />
      <DayStepper />
      <DayServices />
    </ScrollPage>
  );
}
