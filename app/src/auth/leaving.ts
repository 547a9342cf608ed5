import { requestAccountDeletion, revokeToken } from '../api/accounts';
import { hasCode } from '../api/ApiError';
import { eraseQueueOf } from '../queue';
import { currentSession, endSession, onAccountChange } from './session';

/** The account whose deletion was asked for but not answered: it may be gone, or may not. */
let unansweredDeletion: string | null = null;

// If the server then ends the session, the deletion did go through.
onAccountChange(() => {
  if (unansweredDeletion) void eraseQueueOf(unansweredDeletion);
  unansweredDeletion = null;
});

/** Works offline. Waiting photos stay for the account's next log-in. */
export async function logOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  unansweredDeletion = null;
  await endSession();
  // Unrevoked, the token is still one that nobody holds any more.
  revokeToken(session.token).catch(() => {});
}

/**
 * Deletes the account on the server, then all that the phone holds of it. The server's closing of
 * the socket, or a 401 to another request, may end the session before the reply arrives.
 */
export async function deleteAccount(): Promise<void> {
  const accountId = currentSession()?.profile.id;
  if (!accountId) return;
  const stillSignedIn = (): boolean => currentSession()?.profile.id === accountId;

  try {
    await requestAccountDeletion();
  } catch (error) {
    if (!hasCode(error, 'unreachable')) throw error;
    if (stillSignedIn()) {
      unansweredDeletion = accountId;
      throw error;
    }
  }
  if (stillSignedIn()) await endSession();
  await eraseQueueOf(accountId);
}
