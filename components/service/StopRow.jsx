import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { SPACE } from '../../theme.js';
import StopMarker from '../map/StopMarker.jsx';
import Typography from '../ui/Typography.jsx';
import WrapRow from '../ui/WrapRow.jsx';

/** A stop of a cached route, which has `studentIds`, or of a search result, with `studentCount`. */
export default function StopRow({ stop }) {
  return (
    <View accessible role="listitem" style={styles.row}>
      <StopMarker order={stop.order} />
      <WrapRow style={styles.content}>
        <View style={styles.text}>
          <Typography variant="titleSmall">{stop.name}</Typography>
          <Typography variant="bodySmall" color="onSurfaceVariant">
            {STRINGS.common.studentCount(stop.studentCount ?? stop.studentIds.length)}
          </Typography>
        </View>
        <Typography variant="strong">{stop.scheduledTime}</Typography>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  content: { flex: 1, rowGap: 0 },
  text: { flexGrow: 1, flexBasis: '70%' },
});
