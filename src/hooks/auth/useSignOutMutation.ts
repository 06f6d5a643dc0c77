import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../contexts/ApiContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { removePushToken } from '../../services/auth.service';

export function useSignOutMutation() {
    const api = useApiClient();
    const { endSessionAfter } = useSessionStore();

    // Signing out must work offline. The server also reassigns the push token at the next sign-in on this phone.
    const tryRemovePushToken = () => Promise.allSettled([removePushToken(api)]);
    return useMutation({ mutationFn: () => endSessionAfter(tryRemovePushToken, 'requested') });
}
