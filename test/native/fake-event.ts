import { createEmitter } from '@/services/emitter';

/** Returns a spec's `EventEmitter` property with an `emit` function. */
export function createFakeEvent() {
  const { subscribe, emit } = createEmitter();
  return Object.assign((listener) => ({ remove: subscribe(listener) }), { emit });
}

export function waitForPromises() {
  return new Promise(setImmediate);
}
