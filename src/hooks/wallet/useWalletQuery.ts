import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { fetchWallet } from '../../services/wallet.service';

export function useWalletQuery() {
    const api = useApiClient();
    return useQuery({ queryKey: ['wallet'], queryFn: () => fetchWallet(api) });
}
