import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

// Left alone, the library polls a Google address. With its probe off, it reports the internet as
// unreachable on iOS, so that is not read: our own server's replies tell.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the device has a link, now and on each change. One of unknown kind counts. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none));
}
