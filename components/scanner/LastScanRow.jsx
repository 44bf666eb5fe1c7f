import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useService } from '../../hooks/useAccountState.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { formatStudentName } from '../../utils/displayText.js';
import PillButton from '../ui/PillButton.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import Typography from '../ui/Typography.jsx';
import WrapRow from '../ui/WrapRow.jsx';

function getRecordState({ confirmations, rejections }, record) {
  if (!record) return 'none';
  if (rejections.some(({ id }) => id === record.id)) return 'rejected';
  return confirmations.some(({ id, voided }) => id === record.id && !voided) ? 'active' : 'voided';
}

/** The last student whom this scanner recorded, with Undo. */
export default function LastScanRow({ serviceId, record, onUndo }) {
  const recordState = useService(serviceId, (service) => getRecordState(service, record));
  const { undoConfirmation } = useServiceActions(serviceId);

  function undoRecord() {
    onUndo();
    undoConfirmation(record.id);
  }

  return (
    <SurfaceCard variant="row">
      <WrapRow>
        <View style={styles.text}>
          <Typography variant="labelSmall" color="onSurfaceVariant">
            {STRINGS.lastScan[recordState]}
          </Typography>
          <Typography variant="titleSmall">
            {record ? formatStudentName(record.student) : STRINGS.scanner.hint}
          </Typography>
        </View>
        <PillButton
          tone="secondary"
          icon="undo"
          label={STRINGS.run.undo}
          disabled={recordState !== 'active'}
          onPress={undoRecord}
        />
      </WrapRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexBasis: '55%' } });
