import { type FieldValues, useFormContext } from 'react-hook-form';

/** Returns a function that changes several fields of the enclosing form, as if the user had. */
export function useSetValues<Values extends FieldValues>(): (values: Partial<Values>) => void {
  const { setValues, trigger, formState } = useFormContext<Values>();
  const { isSubmitted } = formState;

  return (values) => {
    setValues(values, { shouldDirty: true });
    if (isSubmitted) {
      void trigger();
    }
  };
}
