import { skipToken, useQuery } from '@tanstack/react-query';
import type { AccountView } from '../engine/account-view';
import { ACCOUNT_VIEW_KEY } from '../query-keys';

/** Renders again only when the selected value changes. Undefined while signed out. */
export function useAccountView<Selected>(
  select: (view: AccountView) => Selected,
): Selected | undefined {
  return useQuery<AccountView | null, Error, Selected | undefined>({
    queryKey: ACCOUNT_VIEW_KEY,
    queryFn: skipToken,
    select: (view) => (view === null ? undefined : select(view)),
  }).data;
}
