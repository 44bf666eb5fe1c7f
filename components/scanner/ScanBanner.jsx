import { STRINGS } from '../../constants/strings.js';
import { useAccountState } from '../../hooks/useAccountState.js';
import { applyRejections } from '../../utils/scanBanner.js';
import Notice from '../ui/Notice.jsx';

export default function ScanBanner({ banner }) {
  const rejections = useAccountState((state) => state.rejections);
  const { signal, icon, title, detail, stopWarning } = applyRejections(banner, rejections);
  return (
    <>
      {/* The warning comes first, so that large text cannot push it off the screen. */}
      {stopWarning && (
        <Notice
          isAlert
          variant="large"
          tone="amber"
          icon="wrong-location"
          title={stopWarning}
          detail={STRINGS.scanner.wrongStop(title)}
        />
      )}
      <Notice
        isAlert
        eventId={banner.shownAtMs}
        variant="large"
        tone={signal}
        icon={icon}
        title={title}
        detail={detail}
      />
    </>
  );
}
