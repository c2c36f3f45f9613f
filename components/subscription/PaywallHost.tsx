import { useEffect, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { closePaywall, useIsPro, usePaywallStore } from '@/lib/subscription/pro-gate';
import { PlanChooser } from './PlanChooser';
import { PRO_FEATURES } from './pro-features';
import { ProBenefits } from './ProBenefits';

/** The one paywall. It closes when the user has Pro, and continues the action that opened it. */
export function PaywallHost(): ReactNode {
  const request = usePaywallStore((state) => state.request);
  const isPro = useIsPro();

  useEffect(() => {
    if (!request || !isPro) return;
    closePaywall();
    request.onUnlocked?.();
  }, [request, isPro]);

  // A request must not outlive its user's session.
  useEffect(() => closePaywall, []);

  if (!request || isPro) return null;
  return (
    <Sheet title={PRO_FEATURES[request.feature].paywallTitle} onClose={closePaywall}>
      <ProBenefits highlightedFeature={request.feature} />
      <PlanChooser />
    </Sheet>
  );
}
