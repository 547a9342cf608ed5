import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { errorText } from '../../utils/errorText';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A TextField bound to a form, with its error in the user's language. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && errorText(fieldState.error.message)}
    />
  );
}
