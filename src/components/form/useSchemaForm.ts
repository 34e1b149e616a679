import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';

import { useSubmit } from '../actions';

interface SchemaFormOptions<Values, Output> {
  schema: z.ZodMiniType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (output: Output, resetForm: () => void) => Promise<unknown>;
}

/** A form whose `submitForm` validates with `schema`, ignores double taps and reports failures. */
export function useSchemaForm<Values extends FieldValues, Output>(
  options: SchemaFormOptions<Values, Output>,
) {
  const { schema, defaultValues, onSubmit } = options;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    reValidateMode: 'onSubmit',
  });
  const values = useWatch({ control: form.control, compute: (current: Values) => current });
  const submitForm = useSubmit(() => form.handleSubmit((output) => onSubmit(output, form.reset))());
  const { isDirty, errors } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  // The whole form is revalidated, because an edit of one field can resolve the error of another.
  useEffect(() => {
    if (hasErrors) void form.trigger();
  }, [form, hasErrors, values]);

  return {
    control: form.control,
    getValues: form.getValues,
    isDirty,
    errors,
    values,
    submitForm,
    /** Sets a field from a control other than `TextField`. */
    setField: ((name, value) =>
      form.setValue(name, value, {
        shouldDirty: true,
      })) satisfies typeof form.setValue,
  };
}
