import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../../theme.js';

/** The base of every control: a role, the minimum size, and pressed and disabled feedback. */
export default function TouchTarget({ role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.38 },
});
