import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';

export default function LinearProgress({ label, value, max }) {
  const { colors } = useAppearance();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={value}
      aria-valuemax={max}
      style={[styles.bar, { backgroundColor: colors.secondaryContainer }]}
    >
      <View
        style={[styles.bar, { width: `${(value / max) * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.xs, borderRadius: CORNER.pill } });
