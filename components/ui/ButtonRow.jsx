import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme.js';

/** Spreads buttons over the full width, and stacks them when large text leaves no room. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
