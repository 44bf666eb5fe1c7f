import { StyleSheet, Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { TYPE_SCALE } from '../../theme.js';

// Headings are already large. At full scale a long word would not fit a narrow phone.
const MAX_FONT_SCALES = { headline: 1.4, title: 1.6 };

/** Text in a `variant` of the type scale, in a palette `color` or in the foreground of a `tone`. */
export default function Typography({
  variant = 'body',
  color = 'onSurface',
  tone,
  style,
  ...props
}) {
  const { colors, tones } = useAppearance();
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text, variantStyles[variant], { color: textColor }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPE_SCALE);
const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
