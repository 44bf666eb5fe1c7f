import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CORNER, SIZE, SPACE, TYPE_SCALE } from '../../theme.js';
import Typography from './Typography.jsx';

/** An outlined input with its label above, its error below, and an optional `trailing` control. */
export default function TextField({ label, error, trailing, ...inputProps }) {
  const { colors } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Typography variant="label" color="onSurfaceVariant" aria-hidden>
        {label}
      </Typography>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            trailing && styles.inputWithTrailing,
            { color: colors.onSurface, borderColor: error ? colors.error : validBorderColor },
          ]}
          {...inputProps}
        />
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {Boolean(error) && (
        <Typography role="alert" variant="label" color="error">
          {error}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  frame: { justifyContent: 'center' },
  // No lineHeight: iOS would draw a single-line input's text below its centre.
  input: {
    minHeight: SIZE.primaryTarget,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: CORNER.row,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  inputWithTrailing: { paddingRight: SIZE.primaryTarget },
  trailing: { position: 'absolute', right: SPACE.xs },
});
