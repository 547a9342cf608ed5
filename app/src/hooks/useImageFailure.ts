import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { backoffMs } from '../utils/backoff';

const LONGEST_WAIT_MS = 60_000;

/**
 * The address of an image that failed, until it is due another try: after a wait, since a weak
 * signal drops single requests, or when the app comes back online.
 */
export function useImageFailure(): [failedUri: string | undefined, fail: (uri?: string) => void] {
  const [failure, setFailure] = useState<{ uri?: string }>();
  const failures = useRef(0);

  useEffect(() => {
    if (!failure) return undefined;
    const retry = (): void => {
      if (onlineManager.isOnline()) setFailure(undefined);
    };
    const timer = setTimeout(retry, backoffMs(failures.current++, LONGEST_WAIT_MS));
    const unsubscribe = onlineManager.subscribe(retry);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failure]);

  return [failure?.uri, uri => setFailure({ uri })];
}
