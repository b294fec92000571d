import type { FieldErrors } from '@kennel/domain/errors';
import { validateInput } from '@kennel/domain/validation';
import { toNestErrors } from '@hookform/resolvers';
import type { ArkErrors } from 'arktype';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldError, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorMessage, getFieldErrorMessage } from '@/i18n/error-message.ts';
import { ApiError } from '@/lib/api-error.ts';

interface FormSchema<Input, Output> {
  (input: unknown): NoInfer<Output> | ArkErrors;
  inferIn: Input;
  inferOut: Output;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

function toFormErrors(fields: FieldErrors): [path: string, error: FieldError][] {
  return Object.entries(fields).map(([path, error]) => [
    path,
    { type: error.code, message: getFieldErrorMessage(error) },
  ]);
}

/** A react-hook-form that validates with the domain schema that the server uses too. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: FormSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = validateInput<Output>(schema, omitUndefined(values));
      if (result.ok) return { values: result.value, errors: {} };
      const errors = Object.fromEntries(toFormErrors(result.fields));
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}

/** A field with no default is `undefined`, which arktype rejects for an optional key. */
function omitUndefined(values: FieldValues): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/**
 * Validates the form, then calls `save`. If that rejects, the server's field errors go to their
 * fields, and any other error to `SubmitButton`.
 */
export function submitForm<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  save: (values: Output) => unknown,
): Promise<unknown> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fieldErrors = toFormErrors(error instanceof ApiError ? error.fields : {}).filter(
        ([path]) => path.replace(/\..*/, '') in form.getValues(),
      );
      fieldErrors.forEach(([path, fieldError], index) =>
        form.setError(path as Path<Input>, fieldError, { shouldFocus: index === 0 }),
      );
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  })();
}
