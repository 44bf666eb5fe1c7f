import { STRINGS } from '../constants/strings.js';
import { useAdapters } from '../context/AdaptersContext.js';
import { enqueueToast } from '../context/toastStore.js';

async function openOrReport(openLink, failureMessage) {
  try {
    await openLink();
  } catch {
    enqueueToast(failureMessage);
  }
}

/** Returns the actions that open another app. Each shows a toast if none opens. */
export function useExternalLinks() {
  const { links } = useAdapters();
  return {
    openCall: (phone) => openOrReport(() => links.openCall(phone), STRINGS.contact.callFailed),
    openSms: (phone) => openOrReport(() => links.openSms(phone), STRINGS.contact.smsFailed),
    openDirections: (stop) =>
      openOrReport(() => links.openDirections(stop), STRINGS.map.navigateFailed),
    openSettings: () => openOrReport(links.openSettings, STRINGS.scanner.openSettingsFailed),
  };
}
