import { useQuery, type QueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import type { Wallet } from '../../services/schema.gen';
import { fetchWallet } from '../../services/wallet.service';

const queryKey = ['wallet'] as const;

export function useWalletQuery() {
    const api = useApiClient();
    return useQuery({ queryKey, queryFn: () => fetchWallet(api) });
}

/** Shows the balance after a confirmed write at once: on a poor connection, the refetch is slow or fails. */
export function setCachedBalance(queryClient: QueryClient, balance: number): void {
    queryClient.setQueryData<Wallet>(queryKey, (wallet) => wallet && { ...wallet, balance });
}
