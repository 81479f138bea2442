const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

export function isNetworkConnected() {
  return isConnected;
}

export function setNetworkConnected(value: boolean) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

export const netInfoModule = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
