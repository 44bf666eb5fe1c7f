import HistoryCard from '../../components/history/HistoryCard.jsx';
import HistoryFooter from '../../components/history/HistoryFooter.jsx';
import SessionExpiredNotice from '../../components/sync/SessionExpiredNotice.jsx';
import SyncBadge from '../../components/sync/SyncBadge.jsx';
import PageFrame from '../../components/ui/PageFrame.jsx';
import PageHeader from '../../components/ui/PageHeader.jsx';
import RowList from '../../components/ui/RowList.jsx';
import { STRINGS } from '../../constants/strings.js';
import { useHistoryList } from '../../hooks/useHistoryList.js';

export default function HistoryRoute() {
  const history = useHistoryList();
  return (
    <PageFrame isTab>
      <RowList
        items={history.items}
        renderRow={(item) => <HistoryCard item={item} />}
        header={
          <>
            <PageHeader
              overline={STRINGS.history.overline}
              title={STRINGS.tabs.history}
              trailing={<SyncBadge />}
            />
            <SessionExpiredNotice />
          </>
        }
        footer={<HistoryFooter history={history} />}
        onEndReached={history.hasFailed ? undefined : history.fetchMore}
      />
    </PageFrame>
  );
}
