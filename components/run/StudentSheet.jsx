import { View } from 'react-native';
import { STUDENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { useTimeZone } from '../../hooks/useAccountState.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import {
  formatConfirmation,
  formatEntryDetail,
  formatEntryName,
  formatRejection,
} from '../../utils/displayText.js';
import { openContact } from '../contact/openContact.js';
import ActionSheet from '../ui/ActionSheet.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import Notice from '../ui/Notice.jsx';
import PillButton from '../ui/PillButton.jsx';
import Typography from '../ui/Typography.jsx';

export default function StudentSheet({ service, entry, onClose }) {
  const { studentId, assignedStop, status, confirmation, rejection } = entry;
  const timeZone = useTimeZone();
  const actions = useServiceActions(service.id);
  const name = formatEntryName(entry);
  const record = confirmation ?? rejection;
  const canConfirm = Boolean(assignedStop) && status !== 'confirmed';

  function closeThen(runAction) {
    return () => {
      onClose();
      runAction();
    };
  }

  return (
    <ActionSheet label={name} onClose={onClose}>
      <View>
        <Typography role="heading" variant="title">
          {name}
        </Typography>
        <Typography color="onSurfaceVariant">{formatEntryDetail(entry)}</Typography>
      </View>
      {confirmation && (
        <Notice
          icon={STUDENT_STATUS_STYLES[status].icon}
          tone="neutral"
          title={formatConfirmation(confirmation, timeZone)}
        />
      )}
      {rejection && (
        <Notice icon="report" tone="errorSoft" title={formatRejection(rejection, timeZone)} />
      )}
      {canConfirm && assignedStop.id !== service.currentStop.id && (
        <Notice
          icon="wrong-location"
          tone={service.route.type === 'dropoff' ? 'amber' : 'neutral'}
          title={STRINGS.common.assignedStop(assignedStop.name)}
        />
      )}
      <PillButton
        variant="large"
        tone="success"
        icon="check-circle"
        label={STRINGS.run.confirm}
        disabled={!canConfirm}
        onPress={closeThen(() => actions.confirmStudent(studentId))}
      />
      <ButtonRow>
        <PillButton
          tone="errorSoft"
          icon="person-off"
          label={STRINGS.run.markAbsent}
          disabled={!assignedStop || status === 'absent'}
          onPress={closeThen(() => actions.markAbsent(studentId))}
        />
        <PillButton
          tone="secondary"
          icon="undo"
          label={STRINGS.run.undo}
          disabled={!record}
          onPress={closeThen(() => actions.undoConfirmation(record.id))}
        />
      </ButtonRow>
      <PillButton
        tone="plain"
        icon="contact-phone"
        label={STRINGS.run.contact}
        onPress={closeThen(() => openContact(studentId))}
      />
    </ActionSheet>
  );
}
