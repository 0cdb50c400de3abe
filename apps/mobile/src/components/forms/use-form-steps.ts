import { useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { showProblems } from './problems';

export interface FormSteps {
  /** Counted from 0. */
  step: number;
  stepCount: number;
  isSaving: boolean;
  onNext: () => void;
  onBack: () => void;
}

/** Walks a form through its steps, saves after the last, and returns to any that has a problem. */
export function useFormSteps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldsByStep: Path<Values>[][],
  save: (values: Values) => Promise<unknown>,
): FormSteps {
  const [step, setStep] = useState(0);
  const { isSubmitting } = useFormState({ control: form.control });

  function returnTo(wrongFields: string[]): void {
    const first = fieldsByStep.findIndex((fields) =>
      fields.some((name) => wrongFields.includes(name)),
    );
    if (first >= 0) setStep(first);
  }

  const finish = form.handleSubmit(
    (values) => save(values).catch((error) => returnTo(showProblems(form, error))),
    (problems) => returnTo(Object.keys(problems)),
  );

  async function advance(): Promise<void> {
    const fields = fieldsByStep[step] ?? [];
    // A touched field is checked again as it changes, so its problem goes once it is mended.
    for (const name of fields) form.setValue(name, form.getValues(name), { shouldTouch: true });
    if (await form.trigger(fields, { shouldFocus: true })) setStep(step + 1);
  }

  return {
    step,
    stepCount: fieldsByStep.length,
    isSaving: isSubmitting,
    onNext: () => void (step === fieldsByStep.length - 1 ? finish() : advance()),
    onBack: () => setStep(step - 1),
  };
}
