import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address. With its probe off, it reports the internet as
// unreachable on iOS, so only `isConnected` is read; our own server's replies tell the rest.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the device has a link, now and on each change. An unknown state counts as one. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
