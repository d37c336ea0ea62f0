export function createFakeAppLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addListener(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(nextIsForeground: boolean) {
      isForeground = nextIsForeground;
      for (const listener of [...listeners]) listener(isForeground);
    },
  };
}
