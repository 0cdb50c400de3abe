import type { ReactNode } from 'react';
import { Header } from '../../components/layout/header';
import { Screen } from '../../components/layout/screen';
import { Scroll } from '../../components/layout/scroll';

interface Props {
  footer?: ReactNode;
  children: ReactNode;
}

export function VerificationPage({ footer, children }: Props): ReactNode {
  return (
    <Screen header={<Header title="Verification" />} footer={footer}>
      <Scroll>{children}</Scroll>
    </Screen>
  );
}
