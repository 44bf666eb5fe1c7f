import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequeueToast } from '../../context/toastStore.js';
import { SIZE } from '../../theme.js';
import Notice from '../ui/Notice.jsx';

const INFO_DURATION_MS = 4000;
const PROBLEM_DURATION_MS = 8000;

export default function ToastMessage({ toast }) {
  const isProblem = toast.tone !== 'inverse';

  useEffect(() => {
    const durationMs = isProblem ? PROBLEM_DURATION_MS : INFO_DURATION_MS;
    const timer = setTimeout(() => dequeueToast(toast.id), durationMs);
    return () => clearTimeout(timer);
  }, [toast.id, isProblem]);

  return (
    <View style={styles.toast}>
      <Notice
        isAlert
        icon={isProblem ? 'warning' : 'info'}
        tone={toast.tone}
        title={toast.message}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toast: { width: '100%', maxWidth: SIZE.maxContentWidth } });
