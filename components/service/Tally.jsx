import { StyleSheet, View } from 'react-native';
import { STUDENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { SPACE } from '../../theme.js';
import { getDisplayStatus } from '../../utils/displayText.js';
import IconLabel from '../ui/IconLabel.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import Typography from '../ui/Typography.jsx';

const COUNT_COLORS = {
  confirmed: 'success',
  absent: 'error',
  pending: 'onSurface',
  rejected: 'error',
};

export default function Tally({ service }) {
  const { counts } = service;
  const statuses = ['confirmed', 'absent', 'pending', ...(counts.rejected > 0 ? ['rejected'] : [])];

  return (
    <SurfaceCard variant="row" style={styles.tally}>
      {statuses.map((status) => {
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
            <Typography variant="title" color={COUNT_COLORS[status]}>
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
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
