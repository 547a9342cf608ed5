const SWITCH_KEY = 'kochi.offlineSwitch';
/** Asking for this address fails as a request without a network does. */
const NOWHERE = 'blob:offline';

export const isOfflineSwitchOn = (): boolean => sessionStorage.getItem(SWITCH_KEY) === 'true';

/** The preview's flight mode: requests and sockets fail, and the setting outlasts a reload. */
export function setOfflineSwitch(on: boolean): void {
  sessionStorage.setItem(SWITCH_KEY, String(on));
  window.dispatchEvent(new Event(on ? 'offline' : 'online'));
}

export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine && !isOfflineSwitchOn());
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, isOfflineSwitchOn() ? NOWHERE : url);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL) {
    super(url);
    if (isOfflineSwitchOn()) this.close();
  }
};
