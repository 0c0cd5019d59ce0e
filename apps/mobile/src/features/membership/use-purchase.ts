import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError, describeError, hasErrorCode, isConnectionError } from '../../api';
import type { MembershipService } from '../../device';
import { useApiMutation, useShowToast } from '../../sync';

type PurchaseRequest = { action: 'purchase'; planId: string } | { action: 'restore' };

/** The store has charged the user, but the server has not verified the receipt yet. */
export function isRedemptionPostponed(error: Error | null): boolean {
  return (
    isConnectionError(error) ||
    hasErrorCode(error, 'internal_error', 'service_unavailable', 'invalid_response', 'rate_limited')
  );
}

export function describePurchaseError(error: Error): string {
  if (!(error instanceof ApiError)) return "The store couldn't finish that. Try again.";
  if (!isRedemptionPostponed(error)) return describeError(error);
  return isConnectionError(error)
    ? 'Your purchase is safe with the store. Tap Restore once you have a connection.'
    : 'Your purchase is safe with the store. Tap Restore in a moment.';
}

/** Gets a receipt from the store and has the server verify it. Resolves to false without one. */
export function usePurchase(
  service: MembershipService,
  onMembershipStarted?: () => void,
): UseMutationResult<boolean, Error, PurchaseRequest> {
  const showToast = useShowToast();
  const redeemReceipt = useApiMutation('redeemReceipt', { syncs: true });

  return useMutation({
    async mutationFn(request) {
      const receipt = await (request.action === 'purchase'
        ? service.purchase(request.planId)
        : service.restore());
      if (receipt === null) return false;
      await redeemReceipt.mutateAsync({ body: { receipt } });
      return true;
    },
    onSuccess(isRedeemed, { action }) {
      if (isRedeemed) {
        showToast({ message: "You're a member.", tone: 'success' });
        onMembershipStarted?.();
      } else {
        showToast({
          message: action === 'restore' ? 'No purchase to restore.' : 'Purchase cancelled.',
        });
      }
    },
  });
}
