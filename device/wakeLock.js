import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'service-in-progress';

// Android rejects both calls while no activity exists, when there is no display to keep on.
function ignoreError() {}

export const wakeLock = {
  /** Keeps the display on until the returned function is called. */
  acquire() {
    activateKeepAwakeAsync(TAG).catch(ignoreError);
    return () => {
      deactivateKeepAwake(TAG).catch(ignoreError);
    };
  },
};
