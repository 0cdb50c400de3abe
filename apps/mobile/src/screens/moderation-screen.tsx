import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '../components/chip';
import { Header } from '../components/header';
import { Screen } from '../components/screen';
import { forgetShownPhotos } from '../core/photo-cache';
import { space } from '../core/theme';
import { dotted } from '../core/words';
import { CaseQueue } from '../features/moderation/case-queue';
import { useCases, useSelfies } from '../features/moderation/queues';
import { SelfieQueue } from '../features/moderation/selfie-queue';
import { SuspendedList } from '../features/moderation/suspended-list';

export function ModerationScreen(): ReactNode {
  const [shown, setShown] = useState('Reports');
  const queues = [
    { name: 'Reports', waiting: useCases().data?.total, content: <CaseQueue /> },
    { name: 'Selfies', waiting: useSelfies().data?.total, content: <SelfieQueue /> },
    { name: 'Suspended', content: <SuspendedList /> },
  ];

  // Selfies and evidence must not stay on a moderator's phone.
  useEffect(() => () => void forgetShownPhotos(), []);

  return (
    <Screen header={<Header title="Moderation" />}>
      <View role="radiogroup" style={{ paddingTop: space.sm }}>
        <ChipStrip>
          {queues.map(({ name, waiting = 0 }) => (
            <Chip
              key={name}
              role="radio"
              label={dotted(name, waiting > 0 && String(waiting))}
              selected={name === shown}
              onPress={() => setShown(name)}
            />
          ))}
        </ChipStrip>
      </View>
      {queues.find(({ name }) => name === shown)?.content}
    </Screen>
  );
}
