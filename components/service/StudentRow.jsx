import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STUDENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { SPACE } from '../../theme.js';
import IconLabel from '../ui/IconLabel.jsx';
import StatusChip from '../ui/StatusChip.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import Typography from '../ui/Typography.jsx';
import WrapRow from '../ui/WrapRow.jsx';

const SYNC_STATE_LABELS = {
  unsent: { icon: 'cloud-upload', label: STRINGS.sync.notSentYet, color: 'warning' },
  sent: { icon: 'cloud-done', label: STRINGS.sync.sent },
};

/** A student's status in a list. With `studentId`, pressing it calls `onSelect(studentId)`. */
function StudentRow({ studentId, title, detail, status, syncState, problem, onSelect }) {
  const { colors } = useAppearance();
  const { color, ...chipStyle } = STUDENT_STATUS_STYLES[status];

  return (
    <SurfaceCard
      variant="row"
      style={styles.row}
      onPress={studentId && (() => onSelect(studentId))}
    >
      <View style={[styles.edge, { backgroundColor: colors[color] }]} />
      <WrapRow>
        <View style={styles.text}>
          <Typography variant="titleSmall">{title}</Typography>
          {Boolean(detail) && (
            <Typography variant="bodySmall" color="onSurfaceVariant">
              {detail}
            </Typography>
          )}
        </View>
        <View style={styles.status}>
          <StatusChip label={STRINGS.studentStatus[status]} {...chipStyle} />
          {syncState && (
            <IconLabel
              variant="labelSmall"
              style={styles.syncState}
              {...SYNC_STATE_LABELS[syncState]}
            />
          )}
        </View>
      </WrapRow>
      {problem && (
        <Typography variant="label" color="error">
          {problem}
        </Typography>
      )}
    </SurfaceCard>
  );
}

export default memo(StudentRow);

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.lg },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACE.xs },
  text: { flexGrow: 1, flexBasis: '50%' },
  // Reserves room for the widest chip and for the sync state, so that the row never resizes.
  status: { minWidth: 114, minHeight: 44, justifyContent: 'center', gap: SPACE.xs },
  syncState: { paddingHorizontal: SPACE.sm },
});
