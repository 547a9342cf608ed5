import { useEffect, useState } from 'react';

// Longer than a double tap, and shorter than reading a card.
const SETTLE_MS = 500;

/** Whether a value has stayed the same for a moment: a tap just after a change is a mistake. */
export function useSettled<Value>(value: Value): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue === value;
}
