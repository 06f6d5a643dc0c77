import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import type { UpdateSettingsRequest } from '../../services/schema.gen';
import { fetchSettings, updateSettings } from '../../services/settings.service';

export function useSettingsQuery() {
    const api = useApiClient();
    return useQuery({ queryKey: ['settings'], queryFn: () => fetchSettings(api) });
}

export function useUpdateSettingsMutation() {
    const api = useApiClient();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (request: UpdateSettingsRequest) => updateSettings(api, request),
        onSuccess: (settings) => queryClient.setQueryData(['settings'], settings),
        meta: { invalidates: ['settings', 'distributor', 'summary'] }
    });
}
