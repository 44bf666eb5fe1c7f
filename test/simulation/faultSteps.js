/** What goes wrong on a phone or its network. Each function takes `(step, phone, world)`. */
export const FAULT_STEPS = {
  disconnectNetwork: (step, { device }) => device.disconnectNetwork(),
  connectNetwork: (step, { device }) => device.connectNetwork(step),
  injectNetworkFault: (step, { network }) => network.injectFault(step),
  jumpClock: ({ offsetMs }, { device }) => device.clock.jumpWallTime(offsetMs),
  killAtWrite: (step, { device }) => device.writeFaults.killAtWrite(step),
  failWrites: (step, { device }) => device.writeFaults.failWrites(step),

  restartApp({ isKeychainLocked }, phone, { clock }) {
    const { keychain } = phone.device;
    keychain.isLocked = isKeychainLocked;
    clock.setTimeout(() => (keychain.isLocked = false), 500);
    phone.restartApp();
  },
};
