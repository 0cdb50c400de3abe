import type { Point } from '@hereabouts/contract';
import type { Location, LocationAccess } from '@hereabouts/mobile/src/device/location';
import { create } from 'zustand';
import { CHICAGO } from '../protocol';

interface Pretence {
  access: LocationAccess;
  /** Null for a phone that never gets a fix. */
  point: Point | null;
}

export const usePretendLocation = create<Pretence>(() => ({
  access: 'granted',
  point: CHICAGO.centre,
}));

export const standInLocation: Location = {
  access: async () => usePretendLocation.getState().access,
  async requestAccess() {
    usePretendLocation.setState(({ access }) => ({
      access: access === 'denied' ? access : 'granted',
    }));
    return usePretendLocation.getState().access;
  },
  lastKnown: async () => usePretendLocation.getState().point,
  current: () =>
    new Promise((resolve) => {
      const { point } = usePretendLocation.getState();
      if (point) resolve(point);
    }),
};
