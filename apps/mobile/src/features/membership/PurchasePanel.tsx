import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, InlineAlert, Row, Skeleton, Stack } from '../../components';
import type { MembershipService } from '../../device';
import { useIsOnline } from '../../sync';
import { RADII } from '../../theme';
import { OfflineNotice } from '../sync-status/OfflineNotice';
import { PlanOption } from './PlanOption';
import { describePurchaseError, isRedemptionPostponed, usePurchase } from './use-purchase';

const PLAN_HEIGHT = 66;

interface PurchasePanelProps {
  service: MembershipService;
  onMembershipStarted?: () => void;
}

export function PurchasePanel({ service, onMembershipStarted }: PurchasePanelProps): ReactElement {
  const isOnline = useIsOnline();
  const plans = useQuery({
    queryKey: ['store', 'plans'],
    queryFn: () => service.getPlans(),
    retry: false,
  });
  const storeStatus = useQuery({ queryKey: ['store', 'status'], queryFn: () => service.status() });
  const purchase = usePurchase(service, onMembershipStarted);
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const planId = chosenPlanId ?? plans.data?.[0]?.id;
  const pendingAction = purchase.isPending ? purchase.variables.action : null;
  const isDisabled = !isOnline || purchase.isPending;
  const isCharged = isRedemptionPostponed(purchase.error);
  const shouldRestore = isCharged || storeStatus.data === 'member';

  return (
    <Stack gap="sm">
      <OfflineNotice message="Reconnect to purchase or restore." />
      {storeStatus.data === 'member' && !isCharged ? (
        <InlineAlert message="The store shows an earlier purchase. Tap Restore to use it." />
      ) : null}
      {purchase.error ? (
        <InlineAlert tone="danger" message={describePurchaseError(purchase.error)} />
      ) : null}
      {plans.isPending ? (
        <Row accessible role="progressbar" aria-label="Loading plans" gap="md">
          <Stack fill>
            <Skeleton height={PLAN_HEIGHT} radius={RADII.card} />
          </Stack>
          <Stack fill>
            <Skeleton height={PLAN_HEIGHT} radius={RADII.card} />
          </Stack>
        </Row>
      ) : null}
      {plans.isError ? (
        <InlineAlert tone="danger" message="The store's plans didn't load.">
          <Button
            label="Try again"
            variant="outline"
            size="small"
            onPress={() => void plans.refetch()}
          />
        </InlineAlert>
      ) : null}
      {plans.data ? (
        <Row role="radiogroup" aria-label="Plan" gap="md" wrap>
          {plans.data.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan.id === planId}
              onPress={() => setChosenPlanId(plan.id)}
            />
          ))}
        </Row>
      ) : null}
      <ButtonRow>
        <Button
          label="Restore"
          variant={shouldRestore ? 'primary' : 'secondary'}
          disabled={isDisabled}
          isLoading={pendingAction === 'restore'}
          onPress={() => purchase.mutate({ action: 'restore' })}
        />
        <Button
          label="Purchase"
          variant={shouldRestore ? 'secondary' : 'primary'}
          disabled={isDisabled || isCharged || planId === undefined}
          isLoading={pendingAction === 'purchase'}
          onPress={() => {
            if (planId !== undefined) purchase.mutate({ action: 'purchase', planId });
          }}
        />
      </ButtonRow>
    </Stack>
  );
}
