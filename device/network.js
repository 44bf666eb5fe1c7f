import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default probe contacts a third party. `configure` drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener` when a connection appears or changes type, such as Wi-Fi to cellular. */
    subscribeToReconnect(listener) {
      let previousConnection;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const connection = isConnected ? type : null;
        const hasChanged = previousConnection !== undefined && connection !== previousConnection;
        previousConnection = connection;
        if (isConnected && hasChanged) listener();
      });
    },
  };
}
