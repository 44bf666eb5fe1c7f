import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';
import TouchTarget from './TouchTarget.jsx';

/** A flat tinted container, which is a button if it has `onPress`. `variant` is `card` or `row`. */
export default function SurfaceCard({ variant = 'card', style, ...props }) {
  const { colors } = useAppearance();
  const Container = props.onPress ? TouchTarget : View;
  return (
    <Container
      style={[styles[variant], { backgroundColor: colors.surfaceContainer }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER.card },
  row: { gap: SPACE.xs, padding: SPACE.md, borderRadius: CORNER.row, overflow: 'hidden' },
});
