import { useEffect, useState } from 'react';
import { askForAccess, hasCameraAccess, watchSettings } from '../../../native/permissions';

export interface Access {
  camera: boolean;
}

/**
 * Asks for the location and the camera once, and is null until both are answered. Each return from
 * Settings gives a new object, without asking again: on Android, asking itself leaves the app.
 */
export function useAccess(): Access | null {
  const [access, setAccess] = useState<Access | null>(null);

  useEffect(() => {
    // If the questions could not be shown, what is granted still decides.
    const asked = askForAccess().catch(() => {});
    const read = async (): Promise<void> => {
      await asked;
      setAccess({ camera: await hasCameraAccess() });
    };
    void read();
    return watchSettings(read);
  }, []);

  return access;
}
