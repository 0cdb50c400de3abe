import type { Billing, Entitlement, Plan } from '@hereabouts/mobile/src/device/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const PLANS: Plan[] = [
  { id: 'monthly', period: 'month', price: 9.99, currency: 'USD' },
  { id: 'yearly', period: 'year', price: 59.99, currency: 'USD' },
];

interface Pretence {
  purchases: 'succeed' | 'cancel' | 'fail';
  /** What the store account has bought. */
  bought: Entitlement | null;
  /** False for a subscription bought on another phone, until it is restored. */
  isOnThisPhone: boolean;
}

export const usePretendStore = create<Pretence>()(
  persist((): Pretence => ({ purchases: 'succeed', bought: null, isOnThisPhone: false }), {
    name: 'stand-in-store',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function askStore(url: string, order: object): Promise<Entitlement> {
  const { data: bought } = await axios.post<Entitlement>(url, order);
  usePretendStore.setState({ bought, isOnThisPhone: true });
  return bought;
}

export async function subscribeOnAnotherPhone(serverUrl: string): Promise<void> {
  await askStore(`${serverUrl}/dev/store/purchase`, { planId: 'monthly' });
  usePretendStore.setState({ isOnThisPhone: false });
}

export async function expireSubscription(serverUrl: string): Promise<void> {
  await askStore(`${serverUrl}/dev/store/expire`, { ...usePretendStore.getState().bought });
}

export function createStandInBilling(serverUrl: string): Billing {
  return {
    getPlans: async () => PLANS,
    async purchase(planId) {
      const { purchases } = usePretendStore.getState();
      if (purchases === 'cancel') return null;
      if (purchases === 'fail') throw new Error('The pretend card was declined.');
      return askStore(`${serverUrl}/dev/store/purchase`, { planId });
    },
    async restore() {
      usePretendStore.setState({ isOnThisPhone: true });
      return usePretendStore.getState().bought;
    },
    async entitlement() {
      const { bought, isOnThisPhone } = usePretendStore.getState();
      return isOnThisPhone ? bought : null;
    },
  };
}
