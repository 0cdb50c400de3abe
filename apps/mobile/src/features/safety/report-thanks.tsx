import type { Member } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconTile } from '../../components/icon';
import { Text } from '../../components/text';
import { block, WHAT_A_BLOCK_DOES } from './block';
import { closeReport } from './report';

export function ReportThanks({ author }: { author: Member }): ReactNode {
  const blocking = useMutation({ mutationFn: block, onSuccess: closeReport });

  return (
    <>
      <IconTile name="shield-checkmark" size={52} />
      <Text variant="heading">Thanks for telling us</Text>
      <Text tone="muted">A moderator will review your report.</Text>
      {!author.deleted && (
        <Card>
          <Text variant="strong">Block {author.displayName} too?</Text>
          <Text variant="small" tone="muted">
            {WHAT_A_BLOCK_DOES}
          </Text>
          <Button
            compact
            kind="danger"
            icon="ban"
            label="Block"
            busy={blocking.isPending}
            onPress={() => blocking.mutate(author)}
          />
        </Card>
      )}
      <Button label="Done" onPress={closeReport} />
    </>
  );
}
