import type { EventView } from '@hereabouts/contract';
import { useEffect } from 'react';
import { usePlans } from '../../core/cache/plans';
import { outside } from '../../core/outside';
import { useCatchUp } from '../../core/server/live';
import { createSavedMemberStore } from '../../core/session/member-stores';
import { remindersFor } from './reminders';

// Android reports "denied" both before its prompt and after a refusal, so the app keeps count.
const usePermission = createSavedMemberStore(
  { wasAsked: false },
  { name: 'notification-permission' },
);

async function askForPermission(): Promise<void> {
  await outside().notifications.requestPermission();
  usePermission.setState({ wasAsked: true });
}

function remindOf(plans: EventView[] | undefined): void {
  if (plans) void outside().notifications.setReminders(remindersFor(plans, new Date()));
}

/** Keeps the phone's reminders in step with Plans. The first plan is the moment to ask for permission. */
export function useReminders(): void {
  // The first page only, since iOS keeps no more than 64 reminders.
  const plans = usePlans('upcoming').data?.pages[0]?.events;
  const hasPlans = !!plans?.length;
  const { wasAsked } = usePermission();

  useEffect(() => {
    if (hasPlans && !wasAsked) void askForPermission();
  }, [hasPlans, wasAsked]);

  // Also after the prompt, and on a return from Settings: either may have brought permission.
  useEffect(() => remindOf(plans), [plans, wasAsked]);
  useCatchUp(() => remindOf(plans));
}
