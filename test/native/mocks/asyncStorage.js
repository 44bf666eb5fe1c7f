import { phone } from './phone.js';

// The entry point keeps this object, while `phone.storage` is replaced before each test.
export default {
  getAllKeys: () => phone.storage.getAllKeys(),
  getItem: (key) => phone.storage.getItem(key),
  multiGet: (keys) => phone.storage.multiGet(keys),
  setItem: (key, value) => phone.storage.setItem(key, value),
  multiSet: (pairs) => phone.storage.multiSet(pairs),
  removeItem: (key) => phone.storage.removeItem(key),
  multiRemove: (keys) => phone.storage.multiRemove(keys),
};
