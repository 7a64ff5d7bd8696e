import { Controller } from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export default function FormField({ control, name, ...fieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
