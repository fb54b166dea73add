import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** @import { Control, FieldValues, Path } from 'react-hook-form' */

/**
 * A TextField bound to a react-hook-form field. Typing renders this field alone.
 * @template {FieldValues} Values
 * @param {import('./TextField').TextFieldProps & { control: Control<Values>, name: Path<Values> }} props
 */
export function FormTextField({ control, name, onChangeText, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
