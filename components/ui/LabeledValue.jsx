import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme.js';
import IconLabel from './IconLabel.jsx';
import Typography from './Typography.jsx';
import WrapRow from './WrapRow.jsx';

/** One line of a fact sheet. Draws nothing if `value` is empty. */
export default function LabeledValue({ icon, label, value }) {
  if (!value) return null;
  return (
    <WrapRow columnGap={SPACE.lg} style={styles.row}>
      <IconLabel icon={icon} label={label} style={styles.label} />
      <Typography variant="titleSmall">{value}</Typography>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  label: { gap: SPACE.sm },
});
