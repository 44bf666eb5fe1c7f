import { STRINGS } from '../../constants/strings.js';
import Notice from '../ui/Notice.jsx';

export default function ScanBanner({ banner }) {
  const { signal, icon, title, detail, stopWarning } = banner;
  return (
    <>
      <Notice isAlert variant="large" tone={signal} icon={icon} title={title} detail={detail} />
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
    </>
  );
}
