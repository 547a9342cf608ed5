import { useEffect, useState } from 'react';
import { LocationChecker } from '../utils/locationChecker';
import type { Access } from './useAccess';

/** Checks the location for as long as the screen shows. A Retake keeps a fix that is still valid. */
export function useLocationChecker(access: Access | null, onScreen: boolean): LocationChecker {
  const [checker] = useState(() => new LocationChecker());

  useEffect(() => checker.forget(), [checker, access]);

  useEffect(() => {
    if (access && onScreen) void checker.refresh();
    return () => checker.stop();
  }, [checker, access, onScreen]);

  return checker;
}
