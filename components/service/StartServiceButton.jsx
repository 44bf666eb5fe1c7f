import { router } from 'expo-router';
import { useState } from 'react';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useActiveService, useToday } from '../../hooks/useAccountState.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { formatLongDay } from '../../utils/dateText.js';
import Dialog from '../ui/Dialog.jsx';
import PillButton from '../ui/PillButton.jsx';

export default function StartServiceButton({ service }) {
  const today = useToday();
  const activeService = useActiveService();
  const { startService } = useServiceActions(service.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const needsDialog = Boolean(activeService) || service.date !== today;
  const dismissDialog = () => setIsDialogOpen(false);

  async function startAndOpen() {
    dismissDialog();
    const { outcome } = await startService();
    if (outcome === 'recorded') router.replace(PATHS.activeService(service.id));
  }

  function openActiveService() {
    dismissDialog();
    router.replace(PATHS.activeService(activeService.id));
  }

  return (
    <>
      <PillButton
        variant="large"
        icon="play-arrow"
        label={STRINGS.service.start}
        disabled={service.route.stops.length === 0}
        onPress={needsDialog ? () => setIsDialogOpen(true) : startAndOpen}
      />
      {isDialogOpen && activeService && (
        <Dialog
          title={STRINGS.refusal.another_in_progress.title}
          message={STRINGS.service.stillInProgress(activeService.route.name)}
          action={{ label: STRINGS.service.openCurrent, onPress: openActiveService }}
          onDismiss={dismissDialog}
        />
      )}
      {isDialogOpen && !activeService && needsDialog && (
        <Dialog
          title={STRINGS.service.otherDayTitle}
          message={STRINGS.service.otherDayBody(formatLongDay(service.date))}
          action={{ label: STRINGS.service.startAnyway, onPress: startAndOpen }}
          onDismiss={dismissDialog}
        />
      )}
    </>
  );
}
