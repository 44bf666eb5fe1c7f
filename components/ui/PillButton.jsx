import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SIZE, SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import TouchTarget from './TouchTarget.jsx';
import Typography from './Typography.jsx';

/** A labelled button. `variant` is `regular`, `large` or `outlined`. */
export default function PillButton({
  label,
  icon,
  variant = 'regular',
  tone = variant === 'outlined' ? 'plain' : 'primary',
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const { colors, tones } = useAppearance();
  const { background, foreground } = tones[tone];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        { backgroundColor: background, borderColor: colors.outline },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={foreground} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <Typography variant="strong" tone={tone} style={styles.label}>
        {label}
      </Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
  },
  regular: {},
  large: { minHeight: SIZE.primaryTarget },
  outlined: { borderWidth: 1 },
  label: { textAlign: 'center' },
});
