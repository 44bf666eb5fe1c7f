import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import TouchTarget from './TouchTarget.jsx';
import Typography from './Typography.jsx';

export default function CheckboxRow({ label, isChecked, onChange }) {
  return (
    <TouchTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'check-box' : 'check-box-outline-blank'} color="primary" />
      <Typography variant="titleSmall">{label}</Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
