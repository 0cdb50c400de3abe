import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Row } from '../components/row';
import { outside } from '../core/outside';
import { useCloseScreen } from '../core/routing/navigate';
import type { ScreenProps } from '../core/routing/routes';
import { useMe } from '../core/session/session-state';
import { Benefits } from '../features/premium/benefits';
import { Checkout, NotOnSale } from '../features/premium/checkout';
import { describeSubscription } from '../features/premium/premium-rows';
import { RenewalTerms } from '../features/premium/renewal-terms';

function Offer(): ReactNode {
  const subscription = describeSubscription(useMe());
  const { billing } = outside();
  const closeScreen = useCloseScreen();
  if (subscription) return <Row icon="diamond" title="You have Premium" caption={subscription} />;
  return billing ? <Checkout billing={billing} onUnlocked={closeScreen} /> : <NotOnSale />;
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  return (
    <Screen
      header={<Header closes title="Hereabouts Premium" />}
      footer={
        <>
          <Offer />
          <RenewalTerms />
        </>
      }
    >
      <Scroll>
        <Benefits leading={route.params?.benefit ?? 'people'} />
      </Scroll>
    </Screen>
  );
}
