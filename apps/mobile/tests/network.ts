/** The phone's connection, as NetInfo reports it. */
const listeners = new Set();
let isConnected = true;

export function addNetworkListener(listener) {
  listeners.add(listener);
  listener({ isConnected });
  return () => listeners.delete(listener);
}

export function setConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}
