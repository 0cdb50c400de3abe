import { errorKinds } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Button, TextButton } from '../../components/button';
import { Banner } from '../../components/states/banner';
import { Bone, Skeleton } from '../../components/states/skeleton';
import { useIsOnline } from '../../core/server/online';
import { size, space } from '../../core/theme';
import type { Billing, Plan } from '../../device/billing';
import { PlanCards } from './plan-cards';
import { useCheckout } from './use-checkout';

export function NotOnSale(): ReactNode {
  return <Banner icon="storefront" message={errorKinds.not_on_sale.message} />;
}

function CheckoutSkeleton(): ReactNode {
  return (
    <Skeleton style={{ gap: space.md }}>
      <Bone width="100%" height={68} />
      <Bone width="100%" height={size.mainButton} />
    </Skeleton>
  );
}

interface Props {
  billing: Billing;
  onUnlocked: () => void;
}

export function Checkout({ billing, onUnlocked }: Props): ReactNode {
  const isOnline = useIsOnline();
  const plans = useQuery({
    queryKey: ['billing-plans'],
    queryFn: () => billing.getPlans(),
    // The store may answer while our own server does not.
    networkMode: 'always',
  });
  const [picked, setPicked] = useState<Plan>();
  const { purchase, restore } = useCheckout(billing, onUnlocked);

  if (plans.isPending) return <CheckoutSkeleton />;
  if (plans.isError) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        message="The store’s plans didn’t load."
        action={{ label: 'Retry', onPress: () => plans.refetch() }}
      />
    );
  }
  const chosen = picked ?? plans.data[0];
  if (!chosen) return <NotOnSale />;

  return (
    <>
      <PlanCards plans={plans.data} chosen={chosen} onChoose={setPicked} />
      <Button
        label="Subscribe"
        busy={purchase.isPending}
        disabled={!isOnline || restore.isPending}
        onPress={() => purchase.mutate(chosen.id)}
      />
      <TextButton
        label="Restore purchases"
        disabled={!isOnline || purchase.isPending || restore.isPending}
        style={{ marginVertical: -space.sm }}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
