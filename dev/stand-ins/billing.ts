import type { Billing } from '@hereabouts/mobile/src/device/billing';

export function createStandInBilling(_serverUrl: string): Billing {
  return {};
}
