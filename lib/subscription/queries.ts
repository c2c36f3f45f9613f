import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, useUser } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';
import { BILLING_UNAVAILABLE_MESSAGE } from '@/lib/api/error-messages';
import { UserFacingError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { profileKeys } from '@/lib/profile/queries';
import type { PlanRequest, SubscriptionStore } from '@/lib/services/commerce';

export type Plan = Schemas['Plan'];
export type Subscription = Schemas['Subscription'];

export function usePlans(): UseQueryResult<Schemas['PlanList']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => readData(api.GET('/subscription/plans')),
    staleTime: 0,
  });
}

/** Runs `action` with the store, and caches the subscription that it returns. */
function useStoreMutation<Input = void>(
  action: (store: SubscriptionStore, input: Input) => Promise<Subscription | void>,
): UseMutationResult<void, Error, Input> {
  const { services, session, queryClient } = useRuntime();
  const user = useUser();
  return useMutation({
    async mutationFn(input) {
      if (!services.subscriptionStore) throw new UserFacingError(BILLING_UNAVAILABLE_MESSAGE);
      const subscription = await action(services.subscriptionStore, input);
      if (!subscription) return;
      await queryClient.cancelQueries({ queryKey: profileKeys.currentUser });
      await session.saveUser({ ...user, subscription });
      if (subscription.status === 'expired')
        throw new UserFacingError('Your last subscription has ended.');
      showSuccessBanner('Splitframe Pro is on.');
    },
  });
}

export function usePurchasePlan(): UseMutationResult<void, Error, Omit<PlanRequest, 'userId'>> {
  const { api, userId } = useAccount();
  return useStoreMutation(async (store, { plan, withTrial }) => {
    const receipt = await store.presentPurchase({ plan, withTrial, userId });
    if (!receipt) return;
    return readData(
      api.POST('/subscription/purchase', { body: { plan: plan.plan, withTrial, receipt } }),
    );
  });
}

export function useRestorePurchases(): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  return useStoreMutation(async (store) =>
    readData(
      api.POST('/subscription/restore', { body: { receipt: await store.getRestoreReceipt() } }),
    ),
  );
}

export function useManageSubscription(): UseMutationResult<void, Error, void> {
  return useStoreMutation((store) => store.openManagement());
}
