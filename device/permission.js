/** Wraps an Expo module's permission calls. Both functions resolve to whether it is granted. */
export function createPermission(getStatus, requestStatus) {
  const hasPermission = async () => (await getStatus()).granted;
  return {
    hasPermission,
    async requestPermission() {
      // On Android a request can pause the app even without a prompt, and resuming starts a sync.
      if (await hasPermission()) return true;
      return (await requestStatus()).granted;
    },
  };
}
