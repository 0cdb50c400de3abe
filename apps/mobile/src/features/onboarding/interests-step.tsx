import { PROFILE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { InterestPicker } from '../../components/forms/interest-picker';
import { FieldProblem } from '../../components/forms/text-field';
import { useIsTallScreen } from '../../components/layout/use-is-tall-screen';
import { Text } from '../../components/text';
import type { OnboardingValues } from './use-onboarding';

export function InterestsStep(): ReactNode {
  const { field, fieldState } = useController<OnboardingValues, 'interests'>({ name: 'interests' });
  const isTallScreen = useIsTallScreen();

  return (
    <>
      <Text variant="title">What are you into?</Text>
      <Text tone="muted">
        Choose up to {PROFILE_LIMITS.interests}. People nearby see what you have in common.
      </Text>
      <FieldProblem problem={fieldState.error?.message} />
      <InterestPicker
        roomy={isTallScreen}
        value={field.value}
        onChange={(interests) => {
          field.onChange(interests);
          // Tiles have no blur of their own, and one too many should be flagged at once.
          field.onBlur();
        }}
      />
    </>
  );
}
