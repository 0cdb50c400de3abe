import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { confirm } from '../../components/overlays/prompts';
import { useIsOnline } from '../../core/server/online';
import { deleteAccount } from '../../core/session/session';
import { showDone } from '../../core/toast';

export function DeleteButton(): ReactNode {
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showDone('Your account is deleted'),
  });

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete it for good?',
      body: 'No one can bring your account back afterwards.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
    });
    if (isSure) deletion.mutate();
  }

  return (
    <Button
      kind="danger"
      icon="trash"
      label="Delete my account"
      busy={deletion.isPending}
      disabled={!isOnline}
      onPress={askToDelete}
    />
  );
}
