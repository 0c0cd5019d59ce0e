import type { ReactElement } from 'react';
import { Screen, Text } from '../../components';
import { useDevice } from '../../device';
import { useBreakpoints } from '../../theme';
import { LegalLinks } from '../auth/LegalLinks';
import { MembershipBenefits } from './MembershipBenefits';
import { MembershipHero } from './MembershipHero';
import { NoBillingNotice } from './NoBillingNotice';
import { PAYWALL_TEXT, type PaywallIntent } from './paywall-text';
import { PurchasePanel } from './PurchasePanel';

interface PaywallProps {
  intent?: PaywallIntent;
  onMembershipStarted?: () => void;
}

/** A members' screen renders this in its own place, so a purchase continues the task. */
export function Paywall({ intent, onMembershipStarted }: PaywallProps): ReactElement {
  const { membershipService } = useDevice();
  const { isLargeText } = useBreakpoints();
  const panel = membershipService ? (
    <PurchasePanel service={membershipService} onMembershipStarted={onMembershipStarted} />
  ) : (
    <NoBillingNotice />
  );

  // With large text, a pinned panel would leave no room for the rest.
  return (
    <Screen title="Membership" footer={isLargeText ? null : panel}>
      <MembershipHero {...PAYWALL_TEXT[intent ?? 'general']} />
      {isLargeText ? panel : null}
      <MembershipBenefits />
      {membershipService ? (
        <Text variant="footnote" color="textSecondary" align="center">
          Renews until you cancel it in the store.{'\n'}If it ends, nothing is deleted.
        </Text>
      ) : null}
      <LegalLinks />
    </Screen>
  );
}
