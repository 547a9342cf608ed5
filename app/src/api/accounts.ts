import type { LogInBody, Profile, Session, SignUpBody } from '@kochi/domain';
import { http } from './http';

export async function signUp(body: SignUpBody): Promise<Session> {
  return (await http.post<Session>('/auth/signup', body)).data;
}

export async function logIn(body: LogInBody): Promise<Session> {
  return (await http.post<Session>('/auth/login', body)).data;
}

export async function fetchProfile(signal: AbortSignal): Promise<Profile> {
  return (await http.get<Profile>('/me', { signal })).data;
}
