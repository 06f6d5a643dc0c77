import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { changePin, deleteAccount, setUpiId, updateProfile } from '../../services/account.service';
import type { ChangePinRequest, PinRequest, SetUpiIdRequest, UpdateProfileRequest } from '../../services/schema.gen';

export function useUpdateProfileMutation() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (request: UpdateProfileRequest) => updateProfile(api, request),
        onSuccess: (user) => queryClient.setQueryData(['me'], user),
        meta: { invalidates: ['leaderboard'] }
    });
}

export function useSetUpiIdMutation() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (request: SetUpiIdRequest) => setUpiId(api, request),
        onSuccess: (user) => queryClient.setQueryData(['me'], user)
    });
}

export function useChangePinMutation() {
    const api = useApiClient();
    const { replaceSession } = useSessionStore();
    return useMutation({ mutationFn: (request: ChangePinRequest) => replaceSession(() => changePin(api, request)) });
}

export function useDeleteAccountMutation() {
    const api = useApiClient();
    const { endSessionAfter } = useSessionStore();
    return useMutation({
        mutationFn: (request: PinRequest) => endSessionAfter(() => deleteAccount(api, request), 'accountDeleted')
    });
}
