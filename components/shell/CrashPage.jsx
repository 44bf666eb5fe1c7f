import { STRINGS } from '../../constants/strings.js';
import PillButton from '../ui/PillButton.jsx';
import FallbackPage from './FallbackPage.jsx';

/** The error boundary of every screen. The sync client lives above it and keeps running. */
export default function CrashPage({ retry }) {
  return (
    <FallbackPage
      icon="error"
      title={STRINGS.failure.crash}
      detail={STRINGS.failure.crashHint}
      onLeave={retry}
    >
      <PillButton tone="plain" label={STRINGS.common.retry} onPress={retry} />
    </FallbackPage>
  );
}
