import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme.js';

/** Lays out chips or facts side by side, and wraps them onto further lines. */
export default function WrapRow({ columnGap = SPACE.sm, style, children }) {
  return <View style={[styles.row, { columnGap }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACE.sm },
});
