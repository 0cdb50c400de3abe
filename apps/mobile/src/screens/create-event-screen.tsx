import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Steps } from '../components/forms/steps';
import { UploadProblem } from '../components/forms/upload-problem';
import { Scroll } from '../components/layout/scroll';
import { Text } from '../components/text';
import { goBack } from '../core/routing/navigate';
import type { ScreenProps } from '../core/routing/routes';
import { useCreateEvent } from '../features/events/use-create-event';
import { WhatFields } from '../features/events/what-fields';
import { WhenFields } from '../features/events/when-fields';
import { WhereFields } from '../features/events/where-fields';
import { WhoFields } from '../features/events/who-fields';
import { ZoneNote } from '../features/events/zone-note';

const QUESTIONS = ['What’s the plan?', 'When is it?', 'Where is it?', 'Who can come?'];

export function CreateEventScreen({ route }: ScreenProps<'CreateEvent'>): ReactNode {
  const { form, coverUpload, steps } = useCreateEvent(route.params?.near);
  const { step } = steps;

  return (
    <FormProvider {...form}>
      <Steps title="New event" finishLabel="Create event" onClose={goBack} {...steps}>
        <Scroll key={step}>
          <Text variant="title">{QUESTIONS[step]}</Text>
          {step === 0 && <WhatFields coverUpload={coverUpload} />}
          {step === 1 && <WhenFields />}
          {step === 2 && (
            <>
              <Text tone="muted">Slide the map under the pin.</Text>
              <WhereFields />
            </>
          )}
          {step === 3 && <WhoFields />}
          {step > 0 && <ZoneNote />}
          <UploadProblem upload={coverUpload} />
        </Scroll>
      </Steps>
    </FormProvider>
  );
}
