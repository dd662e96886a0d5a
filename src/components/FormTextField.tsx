import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, UseControllerProps<Values>['name'], Output>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** A `TextField` bound to a string field of a react-hook-form form, with its error beside it. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
