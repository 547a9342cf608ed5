import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/ApiError';

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => void;
  submitting: boolean;
  /** The last failure that belongs to no field. */
  failure: unknown;
}

/**
 * A form checked by the schema that the server uses. A refusal that names a field shows beside it,
 * what was typed stays, and a double tap sends once.
 */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output) => Promise<unknown>,
): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  const sending = useRef(false);

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setFailure(null);
    await form.handleSubmit(values => send(values).catch(showRefusal))();
    sending.current = false;
  }

  function showRefusal(error: unknown): void {
    if (error instanceof ApiError && error.field && error.field in form.getValues()) {
      form.setError(error.field as Path<Input>, { message: error.code }, { shouldFocus: true });
    } else {
      setFailure(error);
    }
  }

  return { ...form, submit: () => void submit(), submitting: form.formState.isSubmitting, failure };
}
