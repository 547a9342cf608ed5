import { SOCKET_CLOSE } from '@kochi/domain';
import { useEffect } from 'react';
import { absoluteUrl } from '../api/http';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../auth/session';
import { doubtServer } from '../connectivity/serverCheck';
import { useOffline } from '../connectivity/useOffline';
import { useInForeground } from '../hooks/useInForeground';
import { applyEvent, catchUp } from './applyEvent';
import { refetchSoon } from './refetchSoon';
import { stayConnected } from './socket';

/** Listens to the server's events while the app is in front, online and allowed to. */
export function useRealtime(): void {
  const token = useSession(({ session }) => (session?.profile.suspended ? null : session?.token));
  const inForeground = useInForeground();
  const offline = useOffline();

  useEffect(() => {
    if (!token || !inForeground || offline) return undefined;
    const url = absoluteUrl('/ws').replace(/^http/, 'ws');
    return stayConnected({ url, token, onReady: catchUp, onEvent: applyEvent, onLost: findCause });
  }, [token, inForeground, offline]);
}

function findCause(code?: number): void {
  if (code === SOCKET_CLOSE.unauthenticated || code === SOCKET_CLOSE.suspended) {
    // The profile's reply logs the user out, or shows the suspension.
    void refetchSoon(queryKeys.profile);
  } else {
    doubtServer();
  }
}
