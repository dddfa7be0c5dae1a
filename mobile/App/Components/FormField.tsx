import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Values, unknown, Checked>;
  name: FieldPathByValue<Values, string | number>;
  /** What to say when the schema refuses the text. The schemas' own messages are English, for the API. */
  problem: string;
}

/** The type of an error whose message is already in the user's language. */
export const TRANSLATED = 'translated';

export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  problem,
  ...input
}: FormFieldProps<Values, Checked>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error && (error.type === TRANSLATED ? error.message : problem)}
      {...input}
    />
  );
}
