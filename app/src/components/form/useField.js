import { useController } from 'react-hook-form';

export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error?.message };
}
