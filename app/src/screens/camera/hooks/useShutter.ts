import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef, useState } from 'react';
import type { Lens } from '../../../native/contracts';
import type { LocationChecker } from '../utils/locationChecker';
import { shoot } from '../utils/shoot';

export interface Shutter {
  lens: RefObject<Lens | null>;
  press: () => void;
  busy: boolean;
  /** The photo is taken and is being framed, so the viewfinder can hold still. */
  framing: boolean;
  error: Error | null;
}

export function useShutter(checker: LocationChecker): Shutter {
  const navigation = useNavigation();
  const lens = useRef<Lens>(null);
  // A second tap can arrive before the render that disables the button.
  const pressed = useRef(false);
  const [framing, setFraming] = useState(false);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const place = await checker.placeForShot();
      if (!place || !lens.current) return;
      const photoId = await shoot(lens.current, place, () => setFraming(true));
      // Whoever has already left finds the photo among the waiting ones.
      if (navigation.isFocused()) navigation.navigate('Preview', { photoId });
    },
    onSettled: () => {
      pressed.current = false;
      setFraming(false);
    },
  });

  function press(): void {
    if (pressed.current) return;
    pressed.current = true;
    mutate();
  }

  return { lens, press, busy: isPending, framing, error };
}
