import { BackHandler } from 'react-native';

/** Takes Android's back key from the navigator until the returned function is called. */
export function captureBackKey(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
