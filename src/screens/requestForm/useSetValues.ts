import { type FieldValues, type Path, type PathValue, useFormContext } from 'react-hook-form';

/** Returns a function that changes several fields of the enclosing form, as if the user had. */
export function useSetValues<Values extends FieldValues>(): (values: Partial<Values>) => void {
  const { setValue, trigger, formState } = useFormContext<Values>();
  const { isSubmitted } = formState;

  return (values) => {
    const entries = Object.entries(values) as [Path<Values>, PathValue<Values, Path<Values>>][];
    entries.forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
    if (isSubmitted) {
      void trigger();
    }
  };
}
