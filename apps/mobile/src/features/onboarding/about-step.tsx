import { PROFILE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { GenderPicker } from '../../components/forms/gender-picker';
import { FormField } from '../../components/forms/text-field';
import { Text } from '../../components/text';
import { BirthDateField } from './birth-date-field';
import type { OnboardingValues } from './use-onboarding';

export function AboutStep(): ReactNode {
  const { control } = useFormContext<OnboardingValues>();
  const birthDate = useController({ control, name: 'birthDate' });
  const { field: gender } = useController({ control, name: 'gender' });

  return (
    <>
      <Text variant="title">Who are you?</Text>
      <Text tone="muted">Welcome to Hereabouts. Let people know who they’ll be meeting.</Text>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint="This is how you appear at events and in chats."
        limit={PROFILE_LIMITS.displayName.max}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        value={birthDate.field.value}
        problem={birthDate.fieldState.error?.message}
        onChange={birthDate.field.onChange}
      />
      <GenderPicker value={gender.value ?? null} onChange={gender.onChange} />
    </>
  );
}
