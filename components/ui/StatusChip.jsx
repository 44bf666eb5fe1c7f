import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';
import IconLabel from './IconLabel.jsx';

export default function StatusChip({ icon, label, tone, variant = 'labelSmall', style }) {
  const { tones } = useAppearance();
  return (
    <IconLabel
      icon={icon}
      label={label}
      tone={tone}
      variant={variant}
      style={[styles.chip, { backgroundColor: tones[tone].background }, style]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: CORNER.chip },
});
