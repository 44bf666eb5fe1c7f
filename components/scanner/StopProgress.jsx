import { StyleSheet } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { listStopEntries } from '../../domain/roster.js';
import { useService } from '../../hooks/useAccountState.js';
import { CORNER, SPACE } from '../../theme.js';
import StatusChip from '../ui/StatusChip.jsx';

function formatProgress({ roster, currentStop }) {
  const entries = listStopEntries(roster, currentStop);
  const recordedCount = entries.filter((entry) => entry.confirmation).length;
  return STRINGS.scanner.recordedCount(recordedCount, entries.length);
}

export default function StopProgress({ serviceId }) {
  const label = useService(serviceId, formatProgress);
  return (
    <StatusChip icon="groups" tone="secondary" variant="strong" label={label} style={styles.chip} />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.sheet,
  },
});
