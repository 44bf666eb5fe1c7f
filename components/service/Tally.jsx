import { StyleSheet, View } from 'react-native';
import { STUDENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { SPACE } from '../../theme.js';
import { getDisplayStatus } from '../../utils/displayText.js';
import IconLabel from '../ui/IconLabel.jsx';
import StatusChip from '../ui/StatusChip.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import Typography from '../ui/Typography.jsx';

const COUNT_COLORS = { confirmed: 'success', absent: 'error', pending: 'onSurface' };

export default function Tally({ service }) {
  const { counts } = service;
  return (
    <SurfaceCard variant="row" style={styles.tally}>
      {Object.entries(COUNT_COLORS).map(([status, color]) => {
        const displayStatus = getDisplayStatus(status, service);
        const label = STRINGS.studentStatus[displayStatus];
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={`${counts[status]} ${label}`}
            style={styles.count}
          >
            <Typography variant="title" color={counts[status] > 0 ? color : 'onSurfaceVariant'}>
              {counts[status]}
            </Typography>
            <IconLabel
              variant="labelSmall"
              icon={STUDENT_STATUS_STYLES[displayStatus].icon}
              label={label}
            />
          </View>
        );
      })}
      {counts.rejected > 0 && (
        <StatusChip
          icon="report"
          tone="errorSoft"
          label={STRINGS.rejection.count(counts.rejected)}
          style={styles.rejected}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, padding: SPACE.sm },
  count: { flexGrow: 1, alignItems: 'center' },
  rejected: { width: '100%', justifyContent: 'center' },
});
