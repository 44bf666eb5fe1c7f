import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';
import PillButton from './PillButton.jsx';
import Typography from './Typography.jsx';

/**
 * A modal question, shown while mounted. `action` holds the props of the main button, and
 * `secondaryAction` overrides those of the Cancel button.
 */
export default function Dialog({ title, message, action, secondaryAction, onDismiss, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top + SPACE.lg,
    paddingBottom: insets.bottom + SPACE.lg,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[styles.scrim, safePadding]}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, { backgroundColor: colors.surfaceContainer }]}
        >
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {Boolean(message) && <Typography color="onSurfaceVariant">{message}</Typography>}
          {children}
          <View style={styles.buttons}>
            <PillButton {...action} />
            <PillButton
              tone="plain"
              label={STRINGS.common.cancel}
              onPress={onDismiss}
              {...secondaryAction}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACE.md,
    padding: SPACE.xl,
    paddingBottom: SPACE.lg,
    borderRadius: CORNER.sheet,
  },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
});
