import type { ReactNode } from 'react';
import { PageLink } from '../../components/page-link';
import { Text } from '../../components/text';

// Any larger, and the footer would leave a small phone no room for the benefits.
const MAX_SCALE = 1.4;

/** Belongs beside Subscribe, so that no phone is too short to show it before a purchase. */
export function RenewalTerms(): ReactNode {
  return (
    <Text variant="small" tone="muted" centered maxFontSizeMultiplier={MAX_SCALE}>
      A subscription renews until you cancel it in your app store. See the{' '}
      <PageLink page="terms">Terms</PageLink> and <PageLink page="privacy">Privacy Policy</PageLink>
      .
    </Text>
  );
}
