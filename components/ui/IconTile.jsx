import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SIZE } from '../../theme.js';
import Icon from './Icon.jsx';

const ICON_RATIO = 0.55;

export default function IconTile({
  icon,
  tone = 'secondary',
  size = SIZE.target,
  corner = CORNER.row,
}) {
  const { tones } = useAppearance();
  const shape = { width: size, height: size, borderRadius: corner };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * ICON_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
