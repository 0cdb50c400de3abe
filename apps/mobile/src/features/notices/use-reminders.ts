import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createSavedMemberStore } from '../../core/member-stores';
import { useIsForeground } from '../../core/online';
import { outside } from '../../core/outside';
import { queryFor } from '../../core/queries';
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

/** Keeps the phone's reminders in step with Plans. The first plan is the moment to ask for permission. */
export function useReminders(): void {
  const plans = useQuery(queryFor(api.getPlans, { query: { period: 'upcoming' } })).data?.events;
  const hasPlans = !!plans?.length;
  const { wasAsked } = usePermission();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (hasPlans && !wasAsked) void askForPermission();
  }, [hasPlans, wasAsked]);

  // Also after the prompt, and after a visit to Settings: either may have brought permission.
  useEffect(() => {
    if (plans && isForeground)
      void outside().notifications.setReminders(remindersFor(plans, new Date()));
  }, [plans, wasAsked, isForeground]);
}
