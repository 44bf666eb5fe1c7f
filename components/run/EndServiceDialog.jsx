import { useState } from 'react';
import { STRINGS } from '../../constants/strings.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { formatEntryName } from '../../utils/displayText.js';
import CheckboxRow from '../ui/CheckboxRow.jsx';
import Dialog from '../ui/Dialog.jsx';
import Notice from '../ui/Notice.jsx';

export default function EndServiceDialog({ service, onDismiss }) {
  const { endService } = useServiceActions(service.id);
  const [isBusChecked, setIsBusChecked] = useState(false);
  const pendingNames = service.roster
    .filter(({ status }) => status === 'pending')
    .map(formatEntryName);

  function confirmEnd() {
    onDismiss();
    endService(isBusChecked);
  }

  return (
    <Dialog
      title={STRINGS.end.title}
      message={pendingNames.length > 0 ? STRINGS.end.pendingHint : STRINGS.end.nonePending}
      action={{ label: STRINGS.end.action, variant: 'large', onPress: confirmEnd }}
      onDismiss={onDismiss}
    >
      {pendingNames.length > 0 && (
        <Notice
          icon="warning"
          title={STRINGS.end.pending(pendingNames.length)}
          detail={pendingNames.join(', ')}
        />
      )}
      <CheckboxRow
        label={STRINGS.end.walkedBus}
        isChecked={isBusChecked}
        onChange={setIsBusChecked}
      />
    </Dialog>
  );
}
