import { locate } from '@hereabouts/mobile/src/core/place/position';
import type { ReactNode } from 'react';
import { CHICAGO } from '../protocol';
import { usePretendLocation } from '../stand-ins/location';
import { Control, Section } from './controls';

const PRETENCES = [
  { label: 'In Chicago', access: 'granted', point: CHICAGO.centre },
  { label: 'No fix', access: 'granted', point: null },
  { label: 'Denied', access: 'denied', point: null },
] as const;

export function LocationSection(): ReactNode {
  const current = usePretendLocation();

  return (
    <Section title="Pretend location">
      {PRETENCES.map(({ label, access, point }) => (
        <Control
          key={label}
          label={label}
          isOn={access === current.access && point === current.point}
          onPress={() => {
            usePretendLocation.setState({ access, point });
            void locate();
          }}
        />
      ))}
    </Section>
  );
}
