/** Audio session and device fakes. `emitInterruption` and `emitBackground` call the registered listeners. */
export function createFakeDeviceServices() {
  const interruptionListeners = new Set();
  const foregroundListeners = new Set();
  const addListener = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const services = {
    wakeLockCount: 0,
    emitInterruption: () => interruptionListeners.forEach((listener) => listener()),
    emitBackground: () => foregroundListeners.forEach((listener) => listener(false)),
    audioSession: {
      activatePlayback: async () => undefined,
      addInterruptionListener: addListener(interruptionListeners),
    },
    device: {
      playHaptic: () => undefined,
      addForegroundListener: addListener(foregroundListeners),
      acquireWakeLock() {
        services.wakeLockCount++;
        return () => services.wakeLockCount--;
      },
    },
  };
  return services;
}

export function createMemoryKeyValueStore(values = new Map()) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
