import { api, type Me } from '@hereabouts/contract';
import { outside } from '../../core/outside';
import { call } from '../../core/server/http';
import { setMe } from '../../core/session/session';
import type { Entitlement } from '../../device/billing';

/** The app never decides that someone is premium: it hands the receipt to the server. */
export async function redeem({ receipt }: Entitlement): Promise<Me> {
  const me = await call(api.redeemReceipt, { body: { receipt } });
  await setMe(me);
  return me;
}

/** Passes on a renewal, a lapse, or a purchase whose receipt never reached the server. */
export async function syncEntitlement(): Promise<void> {
  try {
    const entitlement = await outside().billing?.entitlement();
    if (entitlement) await redeem(entitlement);
  } catch {
    // The member asked for nothing, so there is nothing to tell them. The next catch-up tries again.
  }
}
