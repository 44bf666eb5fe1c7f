import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';
import SurfaceCard from './SurfaceCard.jsx';

export default function SkeletonRows({ rowCount = 3 }) {
  const { colors } = useAppearance();
  const barStyle = [styles.bar, { backgroundColor: colors.surfaceContainerHighest }];
  return (
    <View accessible role="progressbar" aria-label={STRINGS.common.loading} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index}>
          <View style={[barStyle, styles.longBar]} />
          <View style={barStyle} />
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.md },
  bar: { width: '40%', height: SPACE.lg, borderRadius: CORNER.chip },
  longBar: { width: '70%' },
});
