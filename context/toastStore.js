import { useSyncExternalStore } from 'react';
import { createEmitter } from '../sync/emitter.js';

const changes = createEmitter();
let queuedToasts = [];
let lastToastId = 0;

/**
 * Queues a toast. It replaces a queued toast with the same `topic`, so a repeated message shows
 * again without piling up.
 */
export function enqueueToast(message, { tone = 'inverse', topic = message } = {}) {
  lastToastId += 1;
  const otherToasts = queuedToasts.filter((toast) => toast.topic !== topic);
  queuedToasts = [...otherToasts, { id: lastToastId, message, tone, topic }];
  changes.emit();
}

export function dequeueToast(toastId) {
  queuedToasts = queuedToasts.filter((toast) => toast.id !== toastId);
  changes.emit();
}

export function useQueuedToasts() {
  return useSyncExternalStore(changes.subscribe, () => queuedToasts);
}
