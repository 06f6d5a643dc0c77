import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import {
    fetchMechanic,
    fetchMechanicHistory,
    fetchMechanics,
    fetchMechanicWallet
} from '../../services/mechanic.service';
import type { UserStatus } from '../../services/schema.gen';
import { usePagedQuery } from '../usePagedQuery';

/** Each has its own list. Deleted accounts are in none. */
export const listedStatuses = ['pending', 'active', 'rejected', 'suspended'] as const satisfies UserStatus[];

export type ListedStatus = (typeof listedStatuses)[number];

export function getMechanicListKey(status: ListedStatus | undefined) {
    return ['mechanics', 'list', status ?? 'all'] as const;
}

export function getMechanicKey(mechanicId: string) {
    return ['mechanics', 'detail', mechanicId] as const;
}

export function useMechanicsQuery(status: ListedStatus | undefined, searchQuery: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: getMechanicListKey(status),
        fetchPage: (pageRequest) => fetchMechanics(api, { status, ...pageRequest }),
        searchQuery
    });
}

export function useMechanicQuery(mechanicId: string) {
    const api = useApiClient();
    return useQuery({ queryKey: getMechanicKey(mechanicId), queryFn: () => fetchMechanic(api, mechanicId) });
}

export function useMechanicWalletQuery(mechanicId: string) {
    const api = useApiClient();
    return useQuery({
        queryKey: ['mechanics', 'wallet', mechanicId],
        queryFn: () => fetchMechanicWallet(api, mechanicId)
    });
}

export function useMechanicHistoryQuery(mechanicId: string) {
    const api = useApiClient();
    return usePagedQuery({
        queryKey: ['mechanics', 'history', mechanicId],
        fetchPage: ({ cursor }) => fetchMechanicHistory(api, mechanicId, cursor)
    });
}
