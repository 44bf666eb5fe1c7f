import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import Notice from '../ui/Notice.jsx';

/** Reports unsent ops of monitors who are not signed in. */
export default function HeldOpsNotice() {
  const { heldOpCount } = useSession();
  if (heldOpCount === 0) return null;
  return (
    <Notice
      icon="hourglass-top"
      title={STRINGS.sync.held(heldOpCount)}
      detail={STRINGS.sync.heldHint}
    />
  );
}
