import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** Connects a field to react-hook-form, which supplies its value and its error. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'>;

export type FormTextFieldProps<Values extends FieldValues, Output> = BoundProps<
  TextFieldProps,
  Values,
  Output
>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<SelectFieldProps<string>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
