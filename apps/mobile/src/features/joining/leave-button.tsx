import { api, type EventView } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextButton } from '../../components/button';
import { confirm } from '../../components/overlays/prompts';
import { call } from '../../core/server/http';
import { useTheme } from '../../core/theme';
import { changeEvent } from './change-event';
import { wayOutOf } from './standing';

/** Leave or Withdraw, for a member who has either to do. */
export function LeaveButton({ event }: { event: EventView }): ReactNode {
  const { id } = event;
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({
    mutationFn: () => changeEvent(id, call(api.leaveEvent, { params: { id } })),
  });

  const wayOut = wayOutOf(event);
  if (!wayOut) return null;
  if (isPending) return <ActivityIndicator color={colors.muted} />;

  const { label, question } = wayOut;
  async function leave(): Promise<void> {
    if (!question || (await confirm(question))) mutate();
  }
  return <TextButton label={label} tone="muted" onPress={leave} />;
}
