import { useStore } from 'zustand';
import { useOffline } from '../connectivity/useOffline';
import { t } from '../i18n';
import { errorText } from '../utils/errorText';
import { sender } from './appQueue';
import { MissingPrint } from './failures';
import type { Photo } from './record';

export type PhotoStatus =
  | { kind: 'draft' | 'offline' | 'next' | 'posted' }
  | { kind: 'sending'; progress: number }
  /** `failed` is tried again by itself, and `refused` only when the user asks. */
  | { kind: 'failed' | 'refused'; reason: string };

export function useStatus({ id, stage, refusal }: Photo): PhotoStatus {
  const offline = useOffline();
  const failure = useStore(sender.state, ({ failures }) => failures[id]);
  const progress = useStore(sender.state, ({ sending }) =>
    sending?.photoId === id ? sending.progress : null,
  );

  if (stage === 'draft' || stage === 'posted') return { kind: stage };
  if (stage === 'refused') return { kind: 'refused', reason: refusalText(refusal) };
  if (progress !== null) return { kind: 'sending', progress };
  if (failure) return { kind: 'failed', reason: errorText(failure.error) };
  return { kind: offline ? 'offline' : 'next' };
}

function refusalText(code: string | null): string {
  return code === MissingPrint.code ? t('queue.printMissing') : errorText(code);
}
