import { type ReactNode, useEffect, useState } from 'react';
import { ChipTabs } from '../components/chip-tabs';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { forgetShownPhotos } from '../core/cache/photo-cache';
import { CaseQueue } from '../features/moderation/case-queue';
import { useCases, useSelfies } from '../features/moderation/queues';
import { SelfieQueue } from '../features/moderation/selfie-queue';
import { SuspendedList } from '../features/moderation/suspended-list';

export function ModerationScreen(): ReactNode {
  const [shown, setShown] = useState('cases');
  const tabs = [
    { name: 'cases', label: 'Reports', waiting: useCases().data?.total },
    { name: 'selfies', label: 'Selfies', waiting: useSelfies().data?.total },
    { name: 'suspended', label: 'Suspended' },
  ];

  // Selfies and evidence must not stay on a moderator's phone.
  useEffect(() => () => void forgetShownPhotos(), []);

  return (
    <Screen header={<Header title="Moderation" />}>
      <ChipTabs tabs={tabs} shown={shown} onShow={setShown} />
      {shown === 'cases' && <CaseQueue />}
      {shown === 'selfies' && <SelfieQueue />}
      {shown === 'suspended' && <SuspendedList />}
    </Screen>
  );
}
