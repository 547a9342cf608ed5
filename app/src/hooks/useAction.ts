import { useMutation } from '@tanstack/react-query';
import { toast } from '../components/common/toast';
import { errorText } from '../utils/errorText';

export interface Action<Input> {
  /** Keeps its identity between renders. */
  run: (input: Input) => void;
  busy: boolean;
}

/** Something done with a tap, outside a form. If it fails, a toast says why. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: error => toast(errorText(error)),
  });
  return { run: mutate, busy: isPending };
}
