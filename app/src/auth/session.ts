import { type Profile, profile as profileSchema, type Session } from '@kochi/domain';
import { create } from 'zustand';
import { clearToken, readToken, saveToken } from '../native/secureToken';
import { storage } from '../native/storage';

const PROFILE_KEY = 'session.profile';

interface SessionState {
  restored: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ restored: false, session: null }));

export const currentSession = (): Session | null => useSession.getState().session;

/** The signed-in user. Null only for the moment in which signed-in screens are unmounting. */
export const useProfile = (): Profile | null => useSession(state => state.session?.profile ?? null);

/** Which of the app's screens are open to whoever holds the phone. */
export function useStanding(): 'signedOut' | 'suspended' | 'active' {
  return useSession(({ session }) => {
    if (!session) return 'signedOut';
    return session.profile.suspended ? 'suspended' : 'active';
  });
}

/** Calls back when someone logs in or out, but not when their profile changes. */
export function onAccountChange(listener: (account: Profile | null) => void): () => void {
  return useSession.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) listener(session?.profile ?? null);
  });
}

/** Needs no network, so the app opens offline. Whatever cannot be read means "log in again". */
export async function restoreSession(): Promise<void> {
  const session = await readStoredSession().catch(() => null);
  useSession.setState({ restored: true, session });
}

async function readStoredSession(): Promise<Session | null> {
  const storedProfile = await storage.getItem(PROFILE_KEY);
  if (storedProfile === null) {
    // The iOS keychain outlives an uninstall; app storage does not.
    await clearToken();
    return null;
  }
  const token = await readToken();
  return token ? { token, profile: profileSchema.parse(JSON.parse(storedProfile)) } : null;
}

export async function beginSession(session: Session): Promise<void> {
  // The profile is written last and removed first: a token counts only while it is there.
  await storage.removeItem(PROFILE_KEY);
  await saveToken(session.token);
  await storage.setItem(PROFILE_KEY, JSON.stringify(session.profile));
  useSession.setState({ session });
}

export async function updateProfile(profile: Profile): Promise<void> {
  const session = currentSession();
  if (session?.profile.id !== profile.id) return;
  useSession.setState({ session: { ...session, profile } });
  await storage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  // Either removal alone is enough to stay logged out.
  await Promise.allSettled([storage.removeItem(PROFILE_KEY), clearToken()]);
}
