import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Failure } from '../../core/server/failure';
import { showDone, showError, showToast } from '../../core/toast';
import type { Billing } from '../../device/billing';
import { redeem } from './entitlement';

function showCheckoutProblem(error: Error): void {
  if (!(error instanceof Failure)) {
    showToast({
      kind: 'problem',
      title: 'The store couldn’t finish that',
      body: 'Check your connection and payment method, then try again.',
    });
  } else if (error.isPassing) {
    showToast({
      kind: 'notice',
      title: 'Your purchase is safe',
      body: 'Premium starts as soon as we can confirm it.',
    });
  } else {
    showError(error);
  }
}

/** Each resolves with whether the member is now premium. */
interface Checkout {
  purchase: UseMutationResult<boolean, Error, string>;
  restore: UseMutationResult<boolean, Error, void>;
}

export function useCheckout(billing: Billing, onUnlocked: () => void): Checkout {
  const outcomes = {
    onSuccess(isPremium: boolean): void {
      if (!isPremium) return;
      void notificationAsync(NotificationFeedbackType.Success);
      showDone('Welcome to Premium');
      onUnlocked();
    },
    onError: showCheckoutProblem,
  };

  const purchase = useMutation({
    async mutationFn(planId: string) {
      const entitlement = await billing.purchase(planId);
      return entitlement !== null && (await redeem(entitlement)).isPremium;
    },
    ...outcomes,
  });
  const restore = useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      if (entitlement && (await redeem(entitlement)).isPremium) return true;
      showToast({ kind: 'notice', title: 'There’s no active subscription to restore' });
      return false;
    },
    ...outcomes,
  });

  return { purchase, restore };
}
