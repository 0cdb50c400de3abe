import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { UploadProblem } from '../../components/forms/upload-problem';
import { Screen } from '../../components/layout/screen';
import { Scroll } from '../../components/layout/scroll';
import { Banner } from '../../components/states/banner';
import { Text } from '../../components/text';
import { useIsOnline } from '../../core/server/online';
import { space } from '../../core/theme';
import { useEditEvent } from './use-edit-event';
import { WhatFields } from './what-fields';
import { WhenFields } from './when-fields';
import { WhereFields } from './where-fields';
import { WhoFields } from './who-fields';
import { ZoneNote } from './zone-note';

export function EditEventForm({
  event,
  header,
}: {
  event: EventView;
  header: ReactNode;
}): ReactNode {
  const { form, coverUpload, save } = useEditEvent(event);
  const isOnline = useIsOnline();

  const footer = (
    <>
      <UploadProblem upload={coverUpload} />
      <Button
        label="Save"
        busy={form.formState.isSubmitting || coverUpload.isUploading}
        disabled={!isOnline}
        onPress={save}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        <Scroll>
          {event.participantCount > 1 && (
            <Banner icon="notifications" message="Your guests are told of a new time or place." />
          )}
          <WhatFields coverUpload={coverUpload} />
          <Text variant="heading" style={styles.section}>
            When
          </Text>
          <WhenFields />
          <ZoneNote />
          <Text variant="heading" style={styles.section}>
            Where
          </Text>
          <WhereFields startsLocked />
          <Text variant="heading" style={styles.section}>
            Who
          </Text>
          <WhoFields event={event} />
        </Scroll>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
