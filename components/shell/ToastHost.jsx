import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueuedToasts } from '../../context/toastStore.js';
import { SPACE } from '../../theme.js';
import ToastMessage from './ToastMessage.jsx';

const MAX_VISIBLE_TOASTS = 2;

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

export default function ToastHost() {
  const toasts = useQueuedToasts();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toasts.slice(0, MAX_VISIBLE_TOASTS).map((toast) => (
        <ToastMessage key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
