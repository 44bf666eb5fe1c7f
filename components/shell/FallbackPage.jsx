import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import MessagePanel from '../ui/MessagePanel.jsx';
import PillButton from '../ui/PillButton.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';

/** Replaces a screen that cannot be shown, and offers the way back to Today. */
export default function FallbackPage({ icon = 'search-off', title, detail, onLeave, children }) {
  function returnToToday() {
    router.dismissTo(PATHS.today);
    onLeave?.();
  }

  return (
    <ScrollPage>
      <MessagePanel icon={icon} title={title} detail={detail}>
        <PillButton label={STRINGS.common.backToToday} onPress={returnToToday} />
        {children}
      </MessagePanel>
    </ScrollPage>
  );
}
