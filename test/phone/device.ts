const fresh = () => ({
  /** The secure store's items, each with the options that it was written under. */
  keychain: new Map(),
  files: new Map(),
  shared: [],
  openedLinks: [],
  announced: [],
  backListeners: [],
  appStateListeners: new Set(),
  launchedBy: null,
  hasBiometrics: false,
  recognisesOwner: true,
  isConnected: true,
  isHiddenInSwitcher: false,
});

/** What the doubled native modules hold and have been asked to do. Each test gets a new phone. */
export const device = {...fresh(), connectionListeners: new Set(), reset: () => void Object.assign(device, fresh())};
