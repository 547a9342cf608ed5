import { useIsFocused } from '@react-navigation/native';
import { useInForeground } from '../../../hooks/useInForeground';

/** Whether this screen is the top one of an app in the foreground. */
export function useOnScreen(): boolean {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
}
