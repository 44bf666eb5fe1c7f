import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../theme.js';
import IconButton from './IconButton.jsx';
import Typography from './Typography.jsx';

/** A value between two arrows. `previous` and `next` are `{ label, disabled, onPress }`. */
export default function Stepper({
  caption,
  title,
  titleVariant = 'strong',
  buttonSize,
  previous,
  next,
}) {
  const buttonProps = { tone: 'secondary', corner: CORNER.card, size: buttonSize };
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" {...buttonProps} {...previous} />
      <View collapsable={false} aria-live="polite" style={styles.value}>
        <Typography variant="label" color="onSurfaceVariant" style={styles.text}>
          {caption}
        </Typography>
        <Typography role="heading" aria-level={2} variant={titleVariant} style={styles.text}>
          {title}
        </Typography>
      </View>
      <IconButton icon="chevron-right" {...buttonProps} {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  value: { flex: 1 },
  text: { textAlign: 'center' },
});
