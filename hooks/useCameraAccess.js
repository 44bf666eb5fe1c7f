import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';

/** Asks for the camera. `status` is `requesting`, `granted`, `denied` or `failed`. */
export function useCameraAccess() {
  const { camera, appState } = useAdapters();
  const [status, setStatus] = useState('requesting');

  useEffect(() => {
    function applyPermission(pendingIsGranted) {
      pendingIsGranted.then(
        (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('failed'),
      );
    }
    const request = camera.requestPermission();
    applyPermission(request);
    // The monitor may return from system settings. The permission prompt also ends in a foreground
    // event, so this check waits for the request.
    return appState.subscribeToForeground(() =>
      applyPermission(request.then(camera.hasPermission)),
    );
  }, [camera, appState]);

  const reportFailure = useCallback(() => setStatus('failed'), []);
  return { status, reportFailure };
}
