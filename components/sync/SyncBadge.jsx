import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useAccountState } from '../../hooks/useAccountState.js';
import { CORNER, SPACE } from '../../theme.js';
import StatusChip from '../ui/StatusChip.jsx';
import TouchTarget from '../ui/TouchTarget.jsx';
import SyncDialog from './SyncDialog.jsx';

export default function SyncBadge() {
  const unsentCount = useAccountState((state) => state.unsentCount);
  const hasFailed = useAccountState((state) => state.failureCount > 0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const chip =
    unsentCount > 0
      ? { icon: 'cloud-upload', tone: 'warning', label: STRINGS.sync.unsent(unsentCount) }
      : { icon: 'cloud-done', tone: 'neutral', label: STRINGS.sync.allSent };

  return (
    <>
      <TouchTarget
        aria-label={STRINGS.sync.badgeLabel(chip.label)}
        onPress={() => setIsDialogOpen(true)}
        style={styles.target}
      >
        <StatusChip
          {...chip}
          icon={hasFailed ? 'cloud-off' : chip.icon}
          variant="label"
          style={styles.chip}
        />
      </TouchTarget>
      {isDialogOpen && <SyncDialog onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  // The minimum width keeps the title beside the badge from rewrapping when the count changes.
  chip: {
    minWidth: 104,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
  },
});
