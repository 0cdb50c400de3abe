import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Steps } from '../components/forms/steps';
import { UploadProblem } from '../components/forms/upload-problem';
import { Scroll } from '../components/layout/scroll';
import { showMenu } from '../components/overlays/prompts';
import { goTo } from '../core/routing/navigate';
import { signOut } from '../core/session/session';
import { useAwaitAdmission } from '../features/account/use-await-admission';
import { AboutStep } from '../features/onboarding/about-step';
import { InterestsStep } from '../features/onboarding/interests-step';
import { LocationStep } from '../features/onboarding/location-step';
import { PhotoStep } from '../features/onboarding/photo-step';
import { useOnboarding } from '../features/onboarding/use-onboarding';

export function OnboardingScreen(): ReactNode {
  const { form, steps, photoUpload } = useOnboarding();
  useAwaitAdmission();

  function offerWaysOut(): void {
    void showMenu([
      { icon: 'log-out', title: 'Sign out', caption: 'What you entered isn’t kept', run: signOut },
      {
        icon: 'trash',
        title: 'Delete account',
        danger: true,
        run: () => goTo('DeleteAccount'),
      },
    ]);
  }

  return (
    <FormProvider {...form}>
      <Steps title="Your profile" finishLabel="Start exploring" onClose={offerWaysOut} {...steps}>
        <Scroll key={steps.step}>
          {steps.step === 0 && <AboutStep />}
          {steps.step === 1 && <InterestsStep />}
          {steps.step === 2 && <PhotoStep upload={photoUpload} />}
          {steps.step === 3 && (
            <>
              <UploadProblem upload={photoUpload} />
              <LocationStep />
            </>
          )}
        </Scroll>
      </Steps>
    </FormProvider>
  );
}
