import { useState } from 'react';
import AccountCard from '../../components/settings/AccountCard.jsx';
import DeletionDialog from '../../components/settings/DeletionDialog.jsx';
import SignOutDialog from '../../components/settings/SignOutDialog.jsx';
import LastSyncValue from '../../components/sync/LastSyncValue.jsx';
import SessionExpiredNotice from '../../components/sync/SessionExpiredNotice.jsx';
import SyncBadge from '../../components/sync/SyncBadge.jsx';
import LabeledValue from '../../components/ui/LabeledValue.jsx';
import PageHeader from '../../components/ui/PageHeader.jsx';
import PillButton from '../../components/ui/PillButton.jsx';
import ScrollPage from '../../components/ui/ScrollPage.jsx';
import SurfaceCard from '../../components/ui/SurfaceCard.jsx';
import { STRINGS } from '../../constants/strings.js';
import { useAdapters } from '../../context/AdaptersContext.js';

export default function SettingsRoute() {
  const { deviceInfo } = useAdapters();
  const [openDialog, setOpenDialog] = useState(null);
  const dismissDialog = () => setOpenDialog(null);

  return (
    <ScrollPage isTab>
      <PageHeader
        overline={STRINGS.settings.overline}
        title={STRINGS.tabs.settings}
        trailing={<SyncBadge />}
      />
      <SessionExpiredNotice />
      <AccountCard />
      <SurfaceCard>
        <LastSyncValue />
        <LabeledValue
          icon="info"
          label={STRINGS.settings.version}
          value={deviceInfo.getAppVersion()}
        />
      </SurfaceCard>
      <PillButton
        tone="secondary"
        icon="logout"
        label={STRINGS.settings.signOut}
        onPress={() => setOpenDialog('signOut')}
      />
      <PillButton
        tone="plain"
        icon="delete"
        label={STRINGS.settings.requestDeletion}
        onPress={() => setOpenDialog('deletion')}
      />
      {openDialog === 'signOut' && <SignOutDialog onDismiss={dismissDialog} />}
      {openDialog === 'deletion' && <DeletionDialog onDismiss={dismissDialog} />}
    </ScrollPage>
  );
}
