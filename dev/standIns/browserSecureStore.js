const PREFIX = 'secure-store:';

/** A browser has no keychain. This stand-in protects nothing, so use it with demo data only. */
export const browserSecureStore = {
  getItem: async (key) => localStorage.getItem(`${PREFIX}${key}`),
  setItem: async (key, value) => localStorage.setItem(`${PREFIX}${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`${PREFIX}${key}`),
};
