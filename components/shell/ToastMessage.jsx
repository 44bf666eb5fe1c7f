import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { dequeueToast } from '../../context/toastStore.js';
import { SIZE } from '../../theme.js';
import Notice from '../ui/Notice.jsx';
import TouchTarget from '../ui/TouchTarget.jsx';

const INFO_DURATION_MS = 4000;
const PROBLEM_DURATION_MS = 8000;

/** A tap dismisses the toast, and so never reaches a control hidden beneath it, such as Undo. */
export default function ToastMessage({ toast }) {
  const isProblem = toast.tone !== 'inverse';

  useEffect(() => {
    const durationMs = isProblem ? PROBLEM_DURATION_MS : INFO_DURATION_MS;
    const timer = setTimeout(() => dequeueToast(toast.id), durationMs);
    return () => clearTimeout(timer);
  }, [toast.id, isProblem]);

  return (
    <TouchTarget
      accessibilityHint={STRINGS.common.close}
      onPress={() => dequeueToast(toast.id)}
      style={styles.toast}
    >
      <Notice
        isAlert
        icon={isProblem ? 'warning' : 'info'}
        tone={toast.tone}
        title={toast.message}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ toast: { width: '100%', maxWidth: SIZE.maxContentWidth } });
