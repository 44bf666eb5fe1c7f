import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import Typography from './Typography.jsx';

export default function IconLabel({
  icon,
  label,
  variant = 'label',
  color = 'onSurfaceVariant',
  tone,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={SIZE.iconSmall} color={color} tone={tone} />
      <Typography variant={variant} color={color} tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
