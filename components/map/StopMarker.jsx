import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SIZE } from '../../theme.js';
import Typography from '../ui/Typography.jsx';

export default function StopMarker({ order, isCurrent = false }) {
  const { colors, tones } = useAppearance();
  const tone = isCurrent ? 'primary' : 'secondary';
  return (
    <View
      style={[
        styles.marker,
        isCurrent && styles.current,
        { backgroundColor: tones[tone].background, borderColor: colors.primary },
      ]}
    >
      <Typography variant="labelSmall" tone={tone} maxFontSizeMultiplier={1.4}>
        {order}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: SIZE.marker,
    minHeight: SIZE.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER.pill,
  },
  current: { borderRadius: CORNER.chip },
});
