import { locate } from '@hereabouts/mobile/src/core/place/position';
import type { Location } from '@hereabouts/mobile/src/device/location';
import { location as realLocation } from '@hereabouts/mobile/src/device/native/location';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Control, Section } from '../panel/controls';
import { standInLocation } from '../stand-ins/location';

const SOURCES = [
  { label: 'The pretend one', source: standInLocation },
  { label: 'This phone’s own', source: realLocation },
];

// Pretend at first, since the demo's events and people are all in Chicago.
const useChosen = create(() => ({ source: standInLocation }));

export const switchableLocation: Location = {
  access: () => useChosen.getState().source.access(),
  requestAccess: () => useChosen.getState().source.requestAccess(),
  lastKnown: () => useChosen.getState().source.lastKnown(),
  current: () => useChosen.getState().source.current(),
};

export function LocationSwitch(): ReactNode {
  const chosen = useChosen();

  return (
    <Section title="Location in use">
      {SOURCES.map(({ label, source }) => (
        <Control
          key={label}
          label={label}
          isOn={source === chosen.source}
          onPress={() => {
            useChosen.setState({ source });
            void locate();
          }}
        />
      ))}
    </Section>
  );
}
