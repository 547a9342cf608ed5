import type {
  LogInBody,
  Profile,
  RenameBody,
  ResetBody,
  ResetConfirmBody,
  Session,
  SignUpBody,
} from '@kochi/domain';
import { language } from '../i18n';
import { http, withToken } from './http';

export async function signUp(body: SignUpBody): Promise<Session> {
  return (await http.post<Session>('/auth/signup', body)).data;
}

export async function logIn(body: LogInBody): Promise<Session> {
  return (await http.post<Session>('/auth/login', body)).data;
}

/** Names its token, since the phone has already forgotten the session. */
export async function revokeToken(token: string): Promise<void> {
  await http.post('/auth/logout', {}, withToken(token));
}

export async function requestResetCode(body: ResetBody): Promise<void> {
  // The mail is written in this language, which Android does not send by itself.
  await http.post('/auth/reset', body, { headers: { 'Accept-Language': language } });
}

export async function resetPassword(body: ResetConfirmBody): Promise<void> {
  await http.post('/auth/reset/confirm', body);
}

export async function fetchProfile(signal: AbortSignal): Promise<Profile> {
  return (await http.get<Profile>('/me', { signal })).data;
}

export async function rename(body: RenameBody): Promise<Profile> {
  return (await http.patch<Profile>('/me', body)).data;
}

export async function requestAccountDeletion(): Promise<void> {
  await http.delete('/me');
}
