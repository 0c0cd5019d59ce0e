import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
