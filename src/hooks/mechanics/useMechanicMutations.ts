import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import type { ApiClient } from '../../services/apiClient';
import { removeFromCachedLists } from '../../services/cachedLists';
import {
    addMechanic,
    adjustPoints,
    approveMechanic,
    correctMechanicMobile,
    reactivateMechanic,
    rejectMechanic,
    resetMechanicPin,
    suspendMechanic
} from '../../services/mechanic.service';
import type { CreateAdjustmentRequest, Mechanic } from '../../services/schema.gen';
import { useIdempotencyKeys } from '../useIdempotencyKeys';
import { getMechanicKey, getMechanicListKey, listedStatuses } from './useMechanicQueries';

/** A write that returns the changed mechanic. */
function useMechanicMutation<Input = void>(sendRequest: (api: ApiClient, input: Input) => Promise<Mechanic>) {
    const api = useApiClient();
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (input: Input) => sendRequest(api, input),
        onSuccess: (mechanic) => {
            queryClient.setQueryData(getMechanicKey(mechanic.id), mechanic);
            for (const otherStatus of listedStatuses.filter((status) => status !== mechanic.status)) {
                removeFromCachedLists(queryClient, getMechanicListKey(otherStatus), mechanic.id);
            }
        },
        meta: { invalidates: ['mechanics', 'summary', 'claims', 'fraudAlerts', 'reports'] }
    });
}

export function useAddMechanicMutation() {
    return useMechanicMutation(addMechanic);
}

export function useApproveMechanicMutation(mechanicId: string) {
    return useMechanicMutation((api) => approveMechanic(api, mechanicId));
}

export function useRejectMechanicMutation(mechanicId: string) {
    return useMechanicMutation((api, reason: string) => rejectMechanic(api, mechanicId, reason));
}

export function useSuspendMechanicMutation(mechanicId: string) {
    return useMechanicMutation((api, reason: string) => suspendMechanic(api, mechanicId, reason));
}

export function useReactivateMechanicMutation(mechanicId: string) {
    return useMechanicMutation((api) => reactivateMechanic(api, mechanicId));
}

export function useResetPinMutation(mechanicId: string) {
    return useMechanicMutation((api, pin: string) => resetMechanicPin(api, mechanicId, pin));
}

export function useCorrectMobileMutation(mechanicId: string) {
    return useMechanicMutation((api, mobile: string) => correctMechanicMobile(api, mechanicId, mobile));
}

export function useAdjustPointsMutation(mechanicId: string) {
    const api = useApiClient();
    const { sendWithKey } = useIdempotencyKeys();
    return useMutation({
        mutationFn: (request: CreateAdjustmentRequest) =>
            sendWithKey((idempotencyKey) => adjustPoints(api, mechanicId, request, idempotencyKey)),
        meta: { invalidates: ['mechanics', 'reports'] }
    });
}
