import { enqueueToast } from '../../context/toastStore.js';

export const toastNotifier = {
  notify: (title, body) => enqueueToast(`${title}: ${body}`),
};
