import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';
import { useSession } from '../context/SessionContext.jsx';
import { createReadDebouncer } from '../domain/readDebouncer.js';
import { describeScanResult } from '../utils/scanBanner.js';

// Counted from the last read. A green banner that stayed could be taken for the next child's.
const BANNER_DURATION_MS = 5000;

// A problem stays visible for at least this long, even if the next card is read at once.
const MIN_PROBLEM_DURATION_MS = 3000;

function addBanner(banners, newBanner) {
  const recentProblems = banners.filter(
    (banner) =>
      (banner.signal === 'error' || banner.stopWarning) &&
      banner.code !== newBanner.code &&
      newBanner.shownAtMs - banner.shownAtMs < MIN_PROBLEM_DURATION_MS,
  );
  return [...recentProblems.slice(-1), newBanner];
}

/** Turns camera reads into records, banners and vibrations. */
export function useScanner(serviceId) {
  const { account } = useSession();
  const { vibration } = useAdapters();
  const [debouncer] = useState(createReadDebouncer);
  const [banners, setBanners] = useState([]);
  const [lastRecord, setLastRecord] = useState(null);
  const hideTimer = useRef(null);

  useEffect(() => () => clearTimeout(hideTimer.current), []);

  const handleCode = useCallback(
    async (code) => {
      if (debouncer.acceptRead(code, performance.now())) {
        const result = await account.scanCode(serviceId, code);
        const banner = { ...describeScanResult(result), code, shownAtMs: performance.now() };
        setBanners((previous) => addBanner(previous, banner));
        if (result.op) setLastRecord({ id: result.op.id, student: result.student });
        vibration.playSignal(banner.signal, { isCameraActive: true });
      }
      clearTimeout(hideTimer.current);
      hideTimer.current = setTimeout(() => setBanners([]), BANNER_DURATION_MS);
    },
    [account, debouncer, serviceId, vibration],
  );

  return { banners, lastRecord, handleCode, clearBanners: () => setBanners([]) };
}
