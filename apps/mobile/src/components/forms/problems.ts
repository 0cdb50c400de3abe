import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeError, Failure } from '../../core/server/failure';
import { showError, showToast } from '../../core/toast';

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

function repeatProblem(problem: string | undefined): void {
  showToast({ kind: 'problem', title: 'Not saved yet', body: problem });
}

/** Saves a form on one long page. A toast repeats a problem, whose field may be out of sight. */
export function submitLongForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<void>,
): Promise<void> {
  const submit = form.handleSubmit(
    (values) =>
      save(values).catch((error: unknown) => {
        if (showProblems(form, error).length > 0) repeatProblem(describeError(error));
      }),
    (problems) => repeatProblem(Object.values(problems)[0]?.message?.toString()),
  );
  return submit();
}
