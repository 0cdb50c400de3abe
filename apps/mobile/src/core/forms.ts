import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Failure } from './failure';
import { showError } from './toast';

/** Puts the server's objections beside their fields and returns those. Anything else is a toast. */
export function showProblems<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): Path<Values>[] {
  const problems = error instanceof Failure ? error.fields : {};
  const names = Object.keys(form.getValues()).filter((name) => name in problems) as Path<Values>[];

  for (const name of names) form.setError(name, { message: problems[name] });
  if (names.length === 0) showError(error);
  return names;
}
