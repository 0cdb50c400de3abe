import { api, type EventView, JOINING_LIMITS } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormField } from '../../components/forms/text-field';
import { Sheet } from '../../components/overlays/sheet';
import { describeError } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { showDone } from '../../core/toast';
import { changeEvent } from './change-event';

export function NoteButton({ event }: { event: EventView }): ReactNode {
  const { id, requestNote } = event;
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so a stray swipe loses nothing that was typed.
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(api.setRequestNote.body),
    values: { note: requestNote ?? '' },
  });

  const save = handleSubmit(async (body) => {
    try {
      await changeEvent(id, call(api.setRequestNote, { params: { id }, body }));
      setIsOpen(false);
      if (body.note) showDone('Note sent');
    } catch (error) {
      setError('note', { message: describeError(error) });
    }
  });

  return (
    <>
      <Button
        kind="secondary"
        label={requestNote ? 'Edit your note' : 'Add a note for the host'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Say hello to ${event.host.displayName}`} onClose={() => setIsOpen(false)}>
          <FormField
            control={control}
            name="note"
            label="Note"
            placeholder="Who you are, and why you’d like to come"
            hint="Only the host sees it, beside your request."
            limit={JOINING_LIMITS.note.max}
            multiline
          />
          <Button label="Send note" busy={formState.isSubmitting} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
