import { useCallback, useEffect, useState } from 'react';
import type { CameraStatus, Facing } from '../../../native/contracts';
import type { Access } from './useAccess';

export interface Camera {
  status: CameraStatus;
  facing: Facing;
  report: (status: CameraStatus) => void;
  flip: () => void;
  retry: () => void;
}

export function useCamera(access: Access | null): Camera {
  const [status, setStatus] = useState<CameraStatus>('waiting');
  const [facing, setFacing] = useState<Facing>('back');

  // A camera that broke also says that it stopped, which must not hide the reason.
  const report = useCallback(
    (next: CameraStatus) => setStatus(last => (isBroken(last) ? last : next)),
    [],
  );
  const retry = useCallback(() => setStatus(last => (isBroken(last) ? 'waiting' : last)), []);

  useEffect(retry, [retry, access]);

  return {
    status: access?.camera === false ? 'denied' : status,
    facing,
    report,
    flip: () => setFacing(facing === 'back' ? 'front' : 'back'),
    retry,
  };
}

const isBroken = (status: CameraStatus): boolean => status === 'denied' || status === 'failed';
