import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { SIZE, SPACE } from '../../theme.js';

/**
 * Keeps a screen clear of the system bars and the keyboard, with `footer` fixed at the bottom.
 * On a tab screen the tab bar already covers the bottom inset.
 */
export default function PageFrame({ isTab = false, isCovered = false, footer, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.surface }]}
    >
      {/* If flattened, a change of aria-hidden would detach and re-attach the native children. */}
      <View
        collapsable={false}
        role="main"
        aria-hidden={isCovered}
        style={[styles.column, safePadding]}
      >
        {children}
        {footer && (
          <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.maxContentWidth },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
