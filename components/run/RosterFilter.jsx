import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { SPACE } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import SegmentedButtons from '../ui/SegmentedButtons.jsx';

const SCOPE_OPTIONS = [
  { value: 'stop', label: STRINGS.run.thisStop },
  { value: 'all', label: STRINGS.run.allStudents },
];

export default function RosterFilter({ scope, setScope, setQuery }) {
  return (
    <View style={styles.row}>
      {/* On phones, the segments' percentage widths refer to the parent of their group. */}
      <View style={styles.scope}>
        <SegmentedButtons
          label={STRINGS.run.filterLabel}
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </View>
      <IconButton
        icon="person-search"
        tone="secondary"
        label={STRINGS.run.findStudent}
        onPress={() => setQuery('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  scope: { flex: 1 },
});
